import { DARK_COLORS, LIGHT_COLORS } from './colors';

const ELEVATION_LEVELS = ['level0', 'level1', 'level2', 'level3', 'level4', 'level5'];

/**
 * Adds the color roles of Paper's Divider and Dialog. PaperProvider adds the remaining theme fields; importing
 * Paper's base themes for them would bundle the whole library.
 */
function createPaperTheme({ isDark, colors }) {
  return {
    dark: isDark,
    colors: {
      ...colors,
      outlineVariant: colors.border,
      elevation: Object.fromEntries(ELEVATION_LEVELS.map((level) => [level, colors.surface])),
    },
  };
}

export const LIGHT_THEME = createPaperTheme({ isDark: false, colors: LIGHT_COLORS });
export const DARK_THEME = createPaperTheme({ isDark: true, colors: DARK_COLORS });
