export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 7, tile: 10, field: 14, group: 18, card: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TRANSITION_MS = 180;
