import { Platform } from 'react-native';

// Android names an embedded font after its file (app.config.js), and iOS by its PostScript name.
export const FONTS = Platform.select({
  android: { medium: 'Manrope_500Medium', bold: 'Manrope_700Bold', extraBold: 'Manrope_800ExtraBold' },
  default: { medium: 'Manrope-Medium', bold: 'Manrope-Bold', extraBold: 'Manrope-ExtraBold' },
});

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
