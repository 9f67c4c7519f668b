export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

export const radii = { sm: 8, md: 12, lg: 14, xl: 20, xxl: 24, pill: 999 } as const;

export const durationsMs = { short: 150, medium: 220 } as const;

export const MIN_TOUCH_SIZE = 48;

export const PRESSED_OPACITY = 0.7;

export const DISABLED_OPACITY = 0.45;

/** Text scale limit for single-line controls, whose labels must not wrap or clip. */
export const CONTROL_MAX_FONT_SCALE = 1.4;

/** Text scale limit where several labels share one line: the header, the tab bar and a score zone. */
export const BAR_MAX_FONT_SCALE = 1.15;
