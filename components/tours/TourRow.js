import { memo } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useTourTotals } from '../../lib/hooks/tours/useTourView';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatTime } from '../../lib/text/dates';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { describeTourRow } from '../../lib/text/tourList';
import { createStylesHook, RADIUS, SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { openTour } from '../navigation';
import { TourStatusChip } from '../tourParts/TourStatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LateChangeLine } from './TourDetailLine';

/** In a column, "AM" or "PM" stands under the digits, so the column is as wide as for a 24-hour time. */
function DepartureTime({ tour, isColumn }) {
  const styles = useStyles();
  const [digits, dayPeriod] = formatTime(tour.departure_at, useTimeFormat()).split(/\s/);

  return (
    <View style={isColumn ? styles.timeColumn : styles.timeLine}>
      <Text variant="heading" style={styles.time}>
        {digits}
      </Text>
      {dayPeriod && <Text variant="label">{dayPeriod}</Text>}
    </View>
  );
}

function StatusCounts({ totals, isNarrow }) {
  const styles = useStyles();
  const countStyle = isNarrow ? styles.narrowCount : styles.count;

  return (
    <View style={styles.counts}>
      {GUEST_STATUSES.map((status) => (
        <Text key={status} variant="caption" color="textMuted" style={countStyle}>
          <Text
            variant="label"
            color={totals[status] > 0 ? TONES[STATUS_APPEARANCE[status].tone].color : 'textMuted'}
            style={countStyle}
          >
            {formatNumber(totals[status])}
          </Text>
          {` ${STATUS_TEXT[status].label.toLowerCase()}`}
        </Text>
      ))}
    </View>
  );
}

/** A tour's compact row. `overdueText` replaces its details. A narrow screen gives the name a line of its own. */
export const TourRow = memo(function TourRow({ tour, overdueText }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const totals = useTourTotals(tour);

  const texts = (
    <View style={!isNarrowScreen && styles.textColumn}>
      <Text variant="rowTitle">{tour.name}</Text>
      {overdueText ? (
        <Text variant="label" color={TONES.warning.color}>
          {overdueText}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {describeTourRow(tour, totals)}
        </Text>
      )}
    </View>
  );

  return (
    <Touchable onPress={() => openTour(tour.id)} style={styles.card}>
      <View>
        <View style={styles.line}>
          <DepartureTime tour={tour} isColumn={!isNarrowScreen} />
          {!isNarrowScreen && texts}
          <TourStatusChip status={tour.status} />
        </View>
        {isNarrowScreen && texts}
      </View>
      <StatusCounts totals={totals} isNarrow={isNarrowScreen} />
      <LateChangeLine tour={tour} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xsPlus,
    paddingHorizontal: SPACING.mdPlus,
    paddingVertical: SPACING.smPlus,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  timeColumn: { minWidth: 52 },
  timeLine: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  time: { fontSize: 18, lineHeight: 22 },
  textColumn: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
  count: { fontSize: 12 },
  narrowCount: { fontSize: 11, letterSpacing: -0.2 },
}));
