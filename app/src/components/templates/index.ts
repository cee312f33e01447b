export { default as ScreenFrame } from './ScreenFrame';
export { default as SiteFrame } from './SiteFrame';
