import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../lib/theme';
import { Text } from '../ui/Text';

const DIAMETER = 68;
const STROKE_WIDTH = 7;
const CENTER = DIAMETER / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing({ percent }) {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {percent > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.checkedIn}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="action" isScaleCapped>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
