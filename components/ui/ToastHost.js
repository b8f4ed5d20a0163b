import { useSegments } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { useToastAnchorHeight } from '../../lib/hooks/ui/useToastAnchor';
import { MOTION_DURATION_MS, SIZE, SPACING } from '../../lib/theme';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG = {
  message: ({ props, isVisible, hide }) => isVisible && <ToastCard {...props} onHide={hide} />,
};

// ToastHost renders at every navigation.
const ToastView = memo(function ToastView() {
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={SPACING.md}
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
});

export function ToastHost() {
  const anchorHeight = useToastAnchorHeight();
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useSegments()[0] === '(tabs)' ? SIZE.tabBar : 0;
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardHeight();
  const offset = Math.max(anchorHeight, bottom + tabBarHeight, keyboardHeight);

  return (
    <View style={[styles.host, { bottom: offset }]}>
      <ToastView />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
