import { calculateOverriddenHeadCount, listSnapshotGuests } from '../../lib/domain/overrides';
import { showToast } from '../../lib/feedback/toasts';
import { useAccount } from '../../lib/hooks/useAccount';
import { useClock } from '../../lib/hooks/useClock';
import { useServices } from '../../lib/hooks/useServices';
import { formatCount } from '../../lib/text/counts';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { formatManifestText } from '../../lib/text/manifest';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { PartySizeTile } from '../guests/PartySizeTile';
import { StatusChip } from '../guests/StatusChip';
import { openGuest } from '../navigation';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { ButtonRow } from '../ui/ButtonRow';
import { CardList } from '../ui/CardList';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { AddNoteButton } from './AddNoteButton';
import { ManifestSummary } from './ManifestSummary';
import { NoteList } from './NoteList';
import { ReopenButton } from './ReopenButton';

export function Manifest({ tourView }) {
  const { tour, manifest, notes, refreshedAt } = tourView;
  const { isSupervisor, timeZone } = useAccount();
  const { shareText } = useServices().adapters;
  const clock = useClock();

  function handleShare() {
    shareText(formatManifestText(tourView, timeZone)).catch(() =>
      showToast({ message: 'The manifest couldn’t be shared. Try again.', isError: true }),
    );
  }

  function renderSnapshotGuest({ id, name, status, party_size, overrideStatus }) {
    return (
      <Row
        leading={<PartySizeTile partySize={party_size} />}
        title={name}
        subtitle={overrideStatus && `${STATUS_TEXT[overrideStatus].label} by override`}
        trailing={<StatusChip status={status} />}
        onPress={() => openGuest({ id, tour_id: tour.id })}
      />
    );
  }

  const header = (
    <>
      <ManifestSummary manifest={manifest} overriddenHeadCount={calculateOverriddenHeadCount(tourView)} />
      <AlertSummary tourId={tour.id} />
      <SectionTitle>Override notes</SectionTitle>
      <NoteList notes={notes} emptyMessage="No override notes." />
      <ListStatusBar
        title={`${formatCount(manifest.guests.length, 'booking')} at close`}
        refreshedAt={refreshedAt}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Manifest"
        subtitle={formatTourWithDeparture(tour, clock)}
        actions={<IconButton icon="share-outline" label="Share manifest" onPress={handleShare} />}
      />
      <CardList items={listSnapshotGuests(tourView)} renderRow={renderSnapshotGuest} header={header} />
      <Footer>
        <ButtonRow secondary={isSupervisor && <ReopenButton tour={tour} />}>
          <AddNoteButton tourId={tour.id} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
