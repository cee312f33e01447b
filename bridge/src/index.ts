export * from './drivers/orisec';
export * from './drivers/standIn';
export type * from './panelDriver';
export * from './startBridge';
