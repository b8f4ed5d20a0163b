import { StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatTime } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { SIZE, SPACING, TONES } from '../../lib/theme';
import { openTour } from '../navigation';
import { TourStatusChip } from '../tourParts/TourStatusChip';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TourHeader({ tour, date }) {
  const timeFormat = useTimeFormat();

  return (
    <Touchable onPress={() => openTour(tour.id)} style={styles.tourHeader}>
      <Text variant="label" style={styles.tourName}>
        {tour.tour_date < date && (
          <Text variant="label" color={TONES.warning.color}>
            {'Yesterday '}
          </Text>
        )}
        {joinDetails(formatTime(tour.departure_at, timeFormat), tour.name)}
      </Text>
      {tour.status === 'closed' && <TourStatusChip status={tour.status} />}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

/** The header of the card that starts with `match`. `title` precedes the first card of a kind of match. */
export function DaySearchSectionHeader({ match, title, date }) {
  return (
    <>
      {title && (
        <View style={match.guest ? styles.titleAboveTour : styles.titleAboveCard}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      )}
      {match.guest && <TourHeader tour={match.tour} date={date} />}
    </>
  );
}

const styles = StyleSheet.create({
  tourHeader: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  tourName: { flex: 1 },
  titleAboveTour: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  titleAboveCard: { marginVertical: SPACING.md },
});
