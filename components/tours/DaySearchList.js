import { useClock } from '../../lib/hooks/session/useClock';
import { useIsSyncDelayed } from '../../lib/hooks/session/useSyncStatus';
import { formatDeparture } from '../../lib/text/dates';
import { joinDetails } from '../../lib/text/details';
import { CheckInRow } from '../checkIn/CheckInRow';
import { HighlightedText, SearchQueryContext } from '../guestParts/HighlightedText';
import { openTour } from '../navigation';
import { CardList } from '../ui/CardList';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { DaySearchSectionHeader } from './DaySearchSectionHeader';

const TITLE_BY_MATCH_KIND = { tour: 'Tours', similar: 'Similar names' };

function getSectionKey({ kind, tour }) {
  return kind === 'tour' ? kind : `${kind} ${tour.id}`;
}

function TourMatchRow({ tour }) {
  const clock = useClock();

  return (
    <Row
      leading={<IconTile icon="bus-outline" />}
      title={<HighlightedText text={tour.name} />}
      subtitle={
        <>
          {joinDetails(formatDeparture(tour, clock), tour.status === 'closed' && 'Closed')}
          {tour.meeting_point && <HighlightedText text={` · ${tour.meeting_point}`} />}
        </>
      }
      hasChevron
      onPress={() => openTour(tour.id)}
    />
  );
}

/** The matches of searchDay, with one card of guests per tour. Other props go to CardList. */
export function DaySearchList({ date, matches, query, statusFlow, ...listProps }) {
  const isSyncDelayed = useIsSyncDelayed();

  function renderRow({ tour, guest }) {
    if (!guest) return <TourMatchRow tour={tour} />;
    return (
      <CheckInRow
        guest={guest}
        isTourOpen={tour.status === 'open'}
        statusFlow={statusFlow}
        isWaitingToSync={guest.isPending && isSyncDelayed}
      />
    );
  }

  function renderSectionHeader(match) {
    const isFirstOfKind = match.id === matches.find(({ kind }) => kind === match.kind).id;
    return (
      <DaySearchSectionHeader
        match={match}
        title={isFirstOfKind && TITLE_BY_MATCH_KIND[match.kind]}
        date={date}
      />
    );
  }

  return (
    <SearchQueryContext value={query}>
      <CardList
        items={matches}
        getSectionKey={getSectionKey}
        renderRow={renderRow}
        renderSectionHeader={renderSectionHeader}
        scrollResetKey={query}
        {...listProps}
      />
    </SearchQueryContext>
  );
}
