import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, RADIUS, SIZE, SPACING } from '../../lib/theme';
import { Card, RowGroup } from './Card';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function Skeleton({ children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

function Block({ width, height = 12 }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

export function RowsSkeleton({ rowCount = 6, children }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {children}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Block width={SIZE.tile} height={SIZE.tile} />
            <View style={styles.rowTexts}>
              <Block width="60%" height={14} />
              <Block width="30%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

/** Four counters and a search field above the rows. */
export function OverviewSkeleton() {
  const styles = useStyles();
  return (
    <RowsSkeleton>
      <View style={styles.counters}>
        {Array.from({ length: 4 }, (_, index) => (
          <Block key={index} width="23%" height={60} />
        ))}
      </View>
      <Block width="100%" height={SIZE.touchTarget} />
    </RowsSkeleton>
  );
}

export function CardsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index}>
          <Block width="65%" height={20} />
          <Block width="100%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  skeleton: { gap: SPACING.md },
  block: { borderRadius: RADIUS.tile, backgroundColor: colors.border },
  counters: { flexDirection: 'row', justifyContent: 'space-between' },
  row: {
    height: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.mdPlus,
  },
  rowTexts: { flex: 1, gap: SPACING.sm },
}));
