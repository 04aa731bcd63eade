export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const TRANSITION_DURATION_MS = 180;

/** Under this window width, rows and tiles use tighter spacing. */
export const NARROW_WINDOW_WIDTH = 360;
