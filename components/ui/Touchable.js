import { TouchableRipple } from 'react-native-paper';

import { useColors } from '../../lib/theme';
import { guardPress } from '../../lib/feedback/doubleTap';

/**
 * The base of every control. The pressed state is clipped to the style's border radius.
 * A double tap presses it once, unless it `isRepeatable`, like the buttons of a stepper.
 */
export function Touchable({ isRepeatable = false, onPress, children, ...pressableProps }) {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={isRepeatable ? () => onPress() : guardPress(onPress)}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
