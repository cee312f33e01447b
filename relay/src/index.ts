export { type Admin, openAdmin } from './admin/openAdmin';
export { DEFAULT_LIMITS, type Limits } from './limits';
export { type RelayOptions, type RunningRelay, startRelay } from './startRelay';
export type { StoreLocation } from './store/store';
