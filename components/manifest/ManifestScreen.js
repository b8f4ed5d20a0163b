import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listManifestGuests } from '../../lib/domain/manifestGuests';
import { calculateOverriddenHeadCount } from '../../lib/domain/overrides';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatCount } from '../../lib/text/counts';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { describeLateChangeBriefly } from '../../lib/text/lateChanges';
import { formatCurrentStatus } from '../../lib/text/statuses';
import { SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { GuestRow } from '../guestParts/GuestRow';
import { StatusChip } from '../guestParts/StatusChip';
import { openGuest } from '../navigation';
import { AlertSummary } from '../sync/AlertSummary';
import { ListStatusBar } from '../sync/ListStatusBar';
import { TourLoader } from '../tourParts/TourLoader';
import { ButtonRow } from '../ui/ButtonRow';
import { CardList } from '../ui/CardList';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { AddNoteButton } from './AddNoteButton';
import { LateChangeNotice } from './LateChangeNotice';
import { LatestNote } from './LatestNote';
import { ManifestSummary } from './ManifestSummary';
import { OpenTourMessage } from './OpenTourMessage';
import { ReopenButton } from './ReopenButton';
import { ShareManifestButton } from './ShareManifestButton';

function LateChangeText({ lateChange }) {
  const clock = useClock();
  return (
    <Text variant="label" color="noShow">
      {describeLateChangeBriefly(lateChange, clock)}
    </Text>
  );
}

function OverrideText({ status }) {
  return (
    <Text variant="label" color={TONES[STATUS_APPEARANCE[status].tone].color}>
      {formatCurrentStatus(status)}
    </Text>
  );
}

function renderManifestGuest(guest) {
  return (
    <GuestRow
      guest={guest}
      {...(guest.lateChange && { subtitle: <LateChangeText lateChange={guest.lateChange} /> })}
      subtitleLineCount={2}
      footnote={guest.overrideStatus && <OverrideText status={guest.overrideStatus} />}
      trailing={<StatusChip status={guest.status} />}
      onPress={() => openGuest(guest)}
    />
  );
}

function Manifest({ tourView, refresh }) {
  const { tour, manifest, notes, refreshedAt } = tourView;
  const { isSupervisor } = useAccount();
  const clock = useClock();
  const manifestGuests = useMemo(() => listManifestGuests(tourView), [tourView]);

  const header = (
    <>
      <LateChangeNotice tourView={tourView} />
      <ManifestSummary manifest={manifest} overriddenHeadCount={calculateOverriddenHeadCount(tourView)} />
      <AlertSummary tourId={tour.id} />
      <LatestNote tourId={tour.id} notes={notes} />
      <View style={styles.listTitle}>
        <ListStatusBar
          title={`${formatCount(manifest.guests.length, 'booking')} at close`}
          refreshedAt={refreshedAt}
        />
      </View>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Manifest"
        subtitle={formatTourWithDeparture(tour, clock)}
        actions={<ShareManifestButton tourView={tourView} />}
      />
      <CardList items={manifestGuests} renderRow={renderManifestGuest} header={header} refresh={refresh} />
      <Footer>
        <ButtonRow secondary={isSupervisor && <ReopenButton tourView={tourView} />}>
          <AddNoteButton tourId={tour.id} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

function renderManifest(tourView, refresh) {
  if (tourView.tour.status === 'open') return <OpenTourMessage title="Manifest" tour={tourView.tour} />;
  return <Manifest tourView={tourView} refresh={refresh} />;
}

export function ManifestScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{renderManifest}</TourLoader>;
}

const styles = StyleSheet.create({ listTitle: { marginTop: SPACING.sm } });
