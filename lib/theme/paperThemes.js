import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './tokens';

/** Maps every Paper color role, so that no default color shows. */
function createPaperTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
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
      elevation: Object.fromEntries(
        Object.keys(baseTheme.colors.elevation).map((level) => [level, colors.surface]),
      ),
    },
  };
}

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);
