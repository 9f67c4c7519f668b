export * from './colors';
export * from './createStyles';
export * from './fontAssets';
export * from './metrics';
export * from './ThemeContext';
export * from './ThemeProvider';
export * from './typography';
export * from './useIsLargeText';
