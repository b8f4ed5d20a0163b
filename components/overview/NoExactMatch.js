import { listExactMatches } from '../../lib/domain/daySearch';
import { formatNumber } from '../../lib/domain/digits';
import { useClock } from '../../lib/hooks/session/useClock';
import { useDayGuests } from '../../lib/hooks/tours/useDayGuests';
import { formatTime, formatDeparture } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { GuestRow } from '../guestParts/GuestRow';
import { NoMatches } from '../guestParts/NoMatches';
import { openDaySearch, openGuest } from '../navigation';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 5;

function OtherTourMatches({ matches, date, query }) {
  const clock = useClock();

  function describeTour(tour) {
    const departure =
      tour.tour_date === date ? formatTime(tour.departure_at, clock) : formatDeparture(tour, clock);
    return joinDetails(departure, tour.name, tour.status === 'closed' && 'Closed');
  }

  return (
    <>
      <SectionTitle>{`On another tour ${date === clock.today ? 'today' : 'that day'}`}</SectionTitle>
      <RowGroup>
        {matches.slice(0, MAX_ROW_COUNT).map(({ tour, guest }) => (
          <GuestRow
            key={guest.id}
            guest={guest}
            subtitle={describeTour(tour)}
            subtitleLineCount={0}
            hasChevron
            onPress={() => openGuest(guest)}
          />
        ))}
      </RowGroup>
      {matches.length > MAX_ROW_COUNT && (
        <Button
          label={`Show all ${formatNumber(matches.length)} matches`}
          variant="outlined"
          isSmall
          onPress={() => openDaySearch(date, query.text)}
        />
      )}
    </>
  );
}

/** For a search without an exact match on `tour`: the exact matches on the day's other cached tours. */
export function NoExactMatch({ tour, query, hasSimilarGuests }) {
  const matches = listExactMatches(useDayGuests(tour.tour_date), query);

  if (matches.length === 0 && !hasSimilarGuests) return <NoMatches searchText={query.text} />;
  return (
    <>
      <Text color="textMuted">No exact match on this tour.</Text>
      {matches.length > 0 && <OtherTourMatches matches={matches} date={tour.tour_date} query={query} />}
    </>
  );
}
