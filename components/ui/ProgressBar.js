import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, MOTION_DURATION_MS, RADIUS } from '../../lib/theme';

export function ProgressBar({ percent, isOnHero = false, isThin = false }) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="People checked in"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHero && styles.heroTrack, isThin && styles.thinTrack]}
    >
      <Animated.View
        style={[
          styles.fill,
          isOnHero && styles.heroFill,
          { width: `${percent}%`, transitionProperty: 'width', transitionDuration },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.border },
  thinTrack: { height: 4 },
  heroTrack: { backgroundColor: colors.heroControl },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.checkedIn },
  heroFill: { backgroundColor: colors.heroProgress },
}));
