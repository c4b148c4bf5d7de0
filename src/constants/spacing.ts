export const PAGE_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;

export const RADIUS = { card: 20, button: 16, tile: 14, sheet: 28, pill: 999 };

export const TAB_BAR_HEIGHT = 64;
