import { Text as NativeText } from 'react-native';

import { MAX_CHROME_FONT_SCALE, TYPOGRAPHY, useColors } from '../../lib/theme';

/** `color` is a theme color name. `isScaleCapped` is for text inside headers and fixed grids. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isScaleCapped = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? MAX_CHROME_FONT_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
