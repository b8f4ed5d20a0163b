import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { guardPress } from '../../lib/feedback/doubleTap';
import { useColors } from '../../lib/theme';

const HAS_RIPPLE = Platform.OS === 'android';

/** Tints its parent view while that is pressed. */
export function PressHighlight() {
  return (
    <View testID="press-highlight" style={[styles.highlight, { backgroundColor: useColors().pressed }]} />
  );
}

/**
 * The base of every control. The pressed state is clipped to the style's border radius.
 * A double tap presses it once, unless it `isRepeatable`, like the buttons of a stepper.
 */
export function Touchable({ isRepeatable = false, onPress, style, children, ...pressableProps }) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.pressed, foreground: true }}
      onPress={isRepeatable ? () => onPress() : guardPress(onPress)}
      style={({ pressed }) => [(pressed || HAS_RIPPLE) && styles.clipped, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {pressed && !HAS_RIPPLE && <PressHighlight />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
