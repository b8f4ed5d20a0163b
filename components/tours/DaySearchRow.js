import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { formatTime } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { GuestRow } from '../guestParts/GuestRow';
import { HighlightedText } from '../guestParts/HighlightedText';
import { StatusChip } from '../guestParts/StatusChip';
import { openGuest, openTour } from '../navigation';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

/** A tour that matches the day search or, with `guest`, a matching guest and their tour. */
export function DaySearchRow({ tour, guest, query }) {
  const departureTime = formatTime(tour.departure_at, useTimeFormat());

  if (guest) {
    return (
      <GuestRow
        guest={guest}
        query={query}
        secondLine={`${departureTime} ${tour.name}`}
        subtitleLineCount={3}
        trailing={<StatusChip status={guest.status} checkedInAt={guest.checked_in_at} />}
        onPress={() => openGuest(guest)}
      />
    );
  }
  return (
    <Row
      leading={<IconTile icon="bus-outline" />}
      title={<HighlightedText text={tour.name} query={query} />}
      subtitle={joinDetails(departureTime, tour.meeting_point)}
      hasChevron
      onPress={() => openTour(tour.id)}
    />
  );
}
