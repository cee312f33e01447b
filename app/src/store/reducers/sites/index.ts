export { listsOf } from './details';
export * from './selectors';
export * from './slice';
