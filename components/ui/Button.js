import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  BUTTON_APPEARANCE,
  RADIUS,
  SIZE,
  SPACING,
  useBackgroundStyles,
  useBorderColorStyles,
  useColors,
} from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `appearance` overrides `variant` with `{ color, background, border? }` theme color names. */
export function Button({
  label,
  icon,
  variant = 'filled',
  disabled = false,
  appearance = BUTTON_APPEARANCE[disabled ? 'disabled' : variant],
  isSmall = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const backgroundStyles = useBackgroundStyles();
  const borderStyles = useBorderColorStyles();
  const { color, background, border = 'transparent' } = appearance;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        backgroundStyles[background],
        borderStyles[border],
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <Text
        variant={isSmall ? 'action' : 'rowTitle'}
        color={color}
        align="center"
        isScaleCapped
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  smallButton: { minHeight: SIZE.touchTarget, gap: SPACING.xsPlus, paddingHorizontal: SPACING.mdPlus },
  label: { flexShrink: 1 },
});
