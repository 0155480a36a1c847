export const GUTTER = 16;
export const GAP = 12;
export const TOUCH_TARGET = 44;
export const RADIUS = {card: 20, sheet: 24, button: 15, tile: 12, pill: 999} as const;

export const TAB_RAIL_WIDTH = 76;
export const MAX_PORTRAIT_WIDTH = 680;
export const MAX_LANDSCAPE_WIDTH = 1120;

export const ANIMATION_DURATION_MS = 200;
