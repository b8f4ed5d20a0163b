import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export function useColors() {
  return useTheme().colors;
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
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
