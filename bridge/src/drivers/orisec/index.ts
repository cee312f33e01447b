export { orisecDriver, type OrisecOptions } from './driver';
export { FOG_OUTPUT_FIELDS, type FogWiring } from './fog/wiring';
export { probeOrisec, type ProbeReport } from './probe';
export { resolvePanelAddress } from './session/port';
