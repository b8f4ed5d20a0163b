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

export const FONTS = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  smallHeading: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  counter: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

/** Caps the system text size in headers, footers, controls and fixed grids. Content text has no cap. */
export const MAX_CHROME_FONT_SCALE = 1.3;
