import { configureFonts } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './tokens';

const ELEVATION_LEVELS = ['level0', 'level1', 'level2', 'level3', 'level4', 'level5'];

/**
 * Maps every Paper color role, so that no default color shows. PaperProvider adds the remaining theme
 * fields; importing Paper's base themes for them would bundle the whole library.
 */
function createPaperTheme({ isDark, colors, inverseColors }) {
  return {
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.booked,
      onTertiary: colors.surface,
      tertiaryContainer: colors.bookedContainer,
      onTertiaryContainer: colors.booked,
      error: colors.rejected,
      onError: colors.surface,
      errorContainer: colors.rejectedContainer,
      onErrorContainer: colors.rejected,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      elevation: Object.fromEntries(ELEVATION_LEVELS.map((level) => [level, colors.surface])),
    },
  };
}

export const LIGHT_THEME = createPaperTheme({
  isDark: false,
  colors: LIGHT_COLORS,
  inverseColors: DARK_COLORS,
});
export const DARK_THEME = createPaperTheme({
  isDark: true,
  colors: DARK_COLORS,
  inverseColors: LIGHT_COLORS,
});
