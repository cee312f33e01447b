export { default as ConfirmDialog } from './ConfirmDialog';
export { default as Dialog } from './Dialog';
export { default as FeedList } from './FeedList';
export { type Help, default as HelpButton } from './HelpButton';
export { default as ToastHost } from './ToastHost';
