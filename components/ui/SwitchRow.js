import { View } from 'react-native';

import { createStylesHook, RADIUS } from '../../lib/theme';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { TransitionView } from './TransitionView';

/** The whole row is the switch, so it can be toggled with one thumb. */
export function SwitchRow({ icon, title, subtitle, isOn, onToggle }) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <TransitionView property="transform" style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      onPress={() => onToggle(!isOn)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 4, borderRadius: RADIUS.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onPrimary, transform: [{ translateX: 20 }] },
}));
