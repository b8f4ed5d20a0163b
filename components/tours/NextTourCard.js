import { View } from 'react-native';

import { calculateProgressPercent } from '../../lib/domain/totals';
import { useClock } from '../../lib/hooks/session/useClock';
import { useTourTotals } from '../../lib/hooks/tours/useTourView';
import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatCountdown, formatTime } from '../../lib/text/dates';
import { describePeopleTotals } from '../../lib/text/tourList';
import { createStylesHook, RADIUS, SPACING } from '../../lib/theme';
import { openTour } from '../navigation';
import { StatusCounters } from '../tourParts/StatusCounters';
import { TourStatusChip } from '../tourParts/TourStatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProgressRing } from './ProgressRing';
import { LateChangeLine, TourDetailLine } from './TourDetailLine';

/** The large card of today's next departure. */
export function NextTourCard({ tour, onLayout }) {
  const styles = useStyles();
  const clock = useClock();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const totals = useTourTotals(tour);

  return (
    <Touchable onPress={() => openTour(tour.id)} onLayout={onLayout} style={styles.card}>
      <View style={styles.line}>
        <View style={styles.departure}>
          <Text variant="heading">{formatTime(tour.departure_at, clock)}</Text>
          <Text variant="label" color="primary" isScaleCapped>
            {formatCountdown(tour.departure_at, clock.nowMs)}
          </Text>
        </View>
        <TourStatusChip status={tour.status} />
      </View>
      <View style={[styles.line, styles.summary]}>
        <View style={styles.texts}>
          <Text variant={isNarrowScreen ? 'rowTitle' : 'heading'}>{tour.name}</Text>
          {tour.meeting_point && <TourDetailLine icon="location-outline" text={tour.meeting_point} />}
          <TourDetailLine icon="people-outline" text={describePeopleTotals(totals)} />
        </View>
        {!isLargeText && <ProgressRing percent={calculateProgressPercent(totals)} />}
      </View>
      <StatusCounters totals={totals} hasTitle={false} />
      <LateChangeLine tour={tour} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xsPlus,
    padding: SPACING.mdPlus,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  departure: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  summary: { marginBottom: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xxs },
}));
