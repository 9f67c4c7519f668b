export type Variant = {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  watchDiameter: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
};

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, watchDiameter: 192 };
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, watchDiameter: 227 };

export const VARIANTS: Record<string, Variant> = {
  'small-light': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  'small-200': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
  'regular-light': { ...REGULAR_PHONE, colorScheme: 'light', fontScale: 1 },
  'regular-dark': { ...REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
  'regular-200': { ...REGULAR_PHONE, colorScheme: 'light', fontScale: 2 },
};
