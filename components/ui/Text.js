import { StyleSheet, Text as NativeText } from 'react-native';

import { MAX_CHROME_FONT_SCALE, TYPOGRAPHY, useTextColorStyles } from '../../lib/theme';

/** `color` is a theme color name. `isScaleCapped` is for text inside headers and fixed grids. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isScaleCapped = false,
  style,
  ...textProps
}) {
  const colorStyles = useTextColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? MAX_CHROME_FONT_SCALE : undefined}
      style={[styles[variant], colorStyles[color], styles[align], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
