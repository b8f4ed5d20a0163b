import { View } from 'react-native';

import { createStylesHook, RADIUS } from '../../lib/theme';
import { TransitionView } from './TransitionView';

export function ProgressBar({ percent, isOnHero = false }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="People checked in"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHero && styles.heroTrack]}
    >
      <TransitionView
        property="width"
        style={[styles.fill, isOnHero && styles.heroFill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.border },
  heroTrack: { backgroundColor: colors.heroControl },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.checkedIn },
  heroFill: { backgroundColor: colors.heroProgress },
}));
