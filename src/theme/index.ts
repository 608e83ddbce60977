export * from './tokens';
export { createMapStyle } from './map-style';
export { useTheme } from './useTheme';
