import { memo } from 'react';
import { View } from 'react-native';

import { calculateProgressPercent } from '../../lib/domain/totals';
import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useTourView } from '../../lib/hooks/tours/useTourView';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatPeople } from '../../lib/text/counts';
import { formatTime } from '../../lib/text/dates';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { createStylesHook, RADIUS, SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { openTour } from '../navigation';
import { TourStatusChip } from '../tourParts/TourStatusChip';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function CountText({ count, color, label, style }) {
  return (
    <Text variant="caption" color="textMuted" style={style}>
      <Text variant="action" color={color}>
        {count}
      </Text>
      {` ${label}`}
    </Text>
  );
}

/** `countdown` is the text that marks the next departure. */
export const TourCard = memo(function TourCard({ tour, countdown, onLayout }) {
  const styles = useStyles();
  const timeFormat = useTimeFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const totals = useTourView(tour.id)?.totals ?? tour.totals;

  return (
    <Touchable
      onPress={() => openTour(tour.id)}
      onLayout={onLayout}
      style={[styles.card, countdown && styles.nextCard]}
    >
      <View style={styles.line}>
        <View style={styles.departure}>
          <Text variant="heading">{formatTime(tour.departure_at, timeFormat)}</Text>
          {countdown && (
            <Text variant="label" color="primary">
              {countdown}
            </Text>
          )}
        </View>
        <TourStatusChip status={tour.status} />
      </View>
      <Text variant="rowTitle" numberOfLines={3}>
        {tour.name}
      </Text>
      {tour.meeting_point && (
        <View style={styles.meetingPoint}>
          <Icon name="location-outline" size={15} color="textMuted" />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.flexible}>
            {tour.meeting_point}
          </Text>
        </View>
      )}
      <View style={[styles.line, styles.progress]}>
        <View aria-hidden style={styles.flexible}>
          <ProgressBar percent={calculateProgressPercent(totals)} />
        </View>
        <CountText count={totals.pax_checked_in} label={`of ${formatPeople(totals.pax_expected)}`} />
      </View>
      <View style={styles.counts}>
        {GUEST_STATUSES.map((status) => (
          <CountText
            key={status}
            count={totals[status]}
            color={totals[status] > 0 ? TONES[STATUS_APPEARANCE[status].tone].color : 'textMuted'}
            label={STATUS_TEXT[status].label.toLowerCase()}
            style={isNarrowScreen && styles.narrowCount}
          />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nextCard: { borderColor: colors.primary },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  departure: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  meetingPoint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  flexible: { flex: 1 },
  progress: { marginVertical: 6 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  narrowCount: { minWidth: '45%' },
}));
