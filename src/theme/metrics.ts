export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tile: 12, banner: 16, card: 20, sheet: 28, pill: 999 };
export const DURATIONS_MS = { short: 120, medium: 220 };

export const MIN_TARGET_SIZE = 44;
export const MIN_ROW_HEIGHT = 60;
export const SECTION_LABEL_HEIGHT = 44;
export const TILE_SIZE = 36;
export const MAX_CONTENT_WIDTH = 560;

/** The share of the screen's height, from the top, that holds no control. */
export const READING_AREA_RATIO = 0.4;

export const BAR = {
  stripHeight: 28,
  buttonRowHeight: 58,
  magicButtonSize: 56,
  iconSize: 22,
  maxWidth: 440,
  /** Room for a downward swipe on a phone without a bottom inset. */
  minBottomPadding: 24,
};
