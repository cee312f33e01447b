export { addOrisecOptions, loadOrisecDriver } from './options';
export { probeCommand } from './probe';
