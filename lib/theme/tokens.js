/** A `Plus` step is halfway to the next one. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  xsPlus: 6,
  sm: 8,
  smPlus: 10,
  md: 12,
  mdPlus: 14,
  lg: 16,
  lgPlus: 20,
  xl: 24,
};

export const RADIUS = { tile: 14, field: 16, card: 20, sheet: 28, round: 999 };

export const SIZE = {
  button: 56,
  field: 54,
  touchTarget: 48,
  tile: 44,
  row: 66,
  tabBar: 58,
  maxContentWidth: 600,
  maxMessageWidth: 420,
};

/** Extends a control of a tile's size to a full touch target. */
export const TILE_HIT_SLOP = (SIZE.touchTarget - SIZE.tile) / 2;

export const MOTION_DURATION_MS = 200;
