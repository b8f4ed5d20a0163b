import { sortNotesNewestFirst } from '../../lib/domain/overrides';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatCount } from '../../lib/text/counts';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { ListStatusBar } from '../sync/ListStatusBar';
import { TourLoader } from '../tourParts/TourLoader';
import { CardList } from '../ui/CardList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NoteRow } from './NoteRow';

function renderNote(note) {
  return <NoteRow note={note} />;
}

function NoteList({ tourView, refresh }) {
  const { tour, notes, refreshedAt } = tourView;
  const clock = useClock();

  return (
    <Screen>
      <ScreenHeader title="Override notes" subtitle={formatTourWithDeparture(tour, clock)} />
      <CardList
        items={sortNotesNewestFirst(notes)}
        renderRow={renderNote}
        header={<ListStatusBar title={formatCount(notes.length, 'note')} refreshedAt={refreshedAt} />}
        refresh={refresh}
      />
    </Screen>
  );
}

export function NoteListScreen({ tourId }) {
  return (
    <TourLoader tourId={tourId}>
      {(tourView, refresh) => <NoteList tourView={tourView} refresh={refresh} />}
    </TourLoader>
  );
}
