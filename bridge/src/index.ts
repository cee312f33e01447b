export * from './drivers/orisec';
export * from './drivers/standIn';
export type { BridgeLimits } from './limits';
export type * from './panelDriver';
export * from './startBridge';
