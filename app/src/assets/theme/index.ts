export * from './colors';
export * from './customPalette';
export * from './metrics';
export * from './palettes';
