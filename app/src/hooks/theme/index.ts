export { useBreakpoint } from './useBreakpoint';
export { usePalette } from './usePalette';
