import { TouchableRipple } from 'react-native-paper';

import { useColors } from '../../lib/theme';

/** The base of every control. The pressed state is clipped to the style's border radius. */
export function Touchable({ children, ...pressableProps }) {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
