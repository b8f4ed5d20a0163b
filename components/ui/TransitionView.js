import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../lib/theme';

/** Animates changes of one style property, unless the system asks for reduced motion. */
export function TransitionView({ property, style }) {
  const transitionDuration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return <Animated.View style={[style, { transitionProperty: property, transitionDuration }]} />;
}
