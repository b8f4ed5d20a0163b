import { formatNumber } from '../../lib/domain/digits';
import { sortNotesNewestFirst } from '../../lib/domain/overrides';
import { openTour } from '../navigation';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { NoteRow } from './NoteRow';

/** The newest override note and a link to all. Each recorded late change is a note, so there can be hundreds. */
export function LatestNote({ tourId, notes }) {
  if (notes.length === 0) return null;

  const hasEarlierNotes = notes.length > 1;
  return (
    <>
      <SectionTitle>{hasEarlierNotes ? 'Latest override note' : 'Override note'}</SectionTitle>
      <RowGroup>
        <NoteRow note={sortNotesNewestFirst(notes)[0]} />
        {hasEarlierNotes && (
          <Row
            title={`See all ${formatNumber(notes.length)} notes`}
            hasChevron
            onPress={() => openTour(tourId, 'notes')}
          />
        )}
      </RowGroup>
    </>
  );
}
