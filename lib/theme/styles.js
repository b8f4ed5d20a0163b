import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export function useColors() {
  return useTheme().colors;
}

/** Returns the hook that selects the current theme's style sheet, which is built at its first use. */
export function createStylesHook(buildStyles) {
  const stylesByColors = new Map();
  return function useStyles() {
    const colors = useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
    if (!stylesByColors.has(colors)) stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)));
    return stylesByColors.get(colors);
  };
}

function createColorStylesHook(property) {
  return createStylesHook((colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { [property]: color }])),
  );
}

// One style per theme color name, so that list rows allocate no style objects when they render.
export const useTextColorStyles = createColorStylesHook('color');
export const useBackgroundStyles = createColorStylesHook('backgroundColor');
export const useBorderColorStyles = createColorStylesHook('borderColor');
