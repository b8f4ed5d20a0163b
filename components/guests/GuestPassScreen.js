import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { countFreeSeats } from '../../lib/domain/totals';
import { showToast } from '../../lib/feedback/toasts';
import { useServices } from '../../lib/hooks/session/useServices';
import { useOutage } from '../../lib/hooks/session/useSyncStatus';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { logError } from '../../lib/logging/logger';
import { joinDetails } from '../../lib/text/details';
import { describeOutage } from '../../lib/text/outages';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING } from '../../lib/theme';
import { replaceWithTour } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { GuestLoader } from './GuestLoader';
import { PassTicket } from './PassTicket';

function PassStepper({ guestIds, guestIndex, disabled, onSelect, children }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous pass"
        isRepeatable
        disabled={disabled || guestIndex === 0}
        onPress={() => onSelect(guestIds[guestIndex - 1])}
      />
      <View style={styles.stepperButton}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label="Next pass"
        isRepeatable
        disabled={disabled || guestIndex === guestIds.length - 1}
        onPress={() => onSelect(guestIds[guestIndex + 1])}
      />
    </View>
  );
}

function GuestPass({ guest, tourView, batchIds, isNewGuest, onSelectGuest }) {
  const { tour, totals } = tourView;
  const { shareImage } = useServices().adapters;
  const outage = useOutage();
  // Stacked buttons would cover part of the QR code.
  const shareLabel = useIsNarrowScreen() ? 'Share' : 'Share image';
  const ticketRef = useRef(null);
  const { runCommand: sharePass, isRunning } = useCommand(
    () =>
      shareImage(ticketRef, { fileName: `pass-${guest.booking_ref}.png`, title: 'Guest pass' }).catch(
        (error) => {
          logError('shareImage', error);
          showToast({ message: 'The image couldn’t be shared. Try again.', isError: true });
        },
      ),
    { hasTimeout: false },
  );

  const tourGuestIds = new Set(tourView.guests.map(({ id }) => id));
  const guestIds = batchIds.filter((id) => tourGuestIds.has(id));
  const guestIndex = guestIds.indexOf(guest.id);
  const isBatch = guestIds.length > 1;
  const shareButton = (
    <Button label={shareLabel} icon="share-outline" isLoading={isRunning} onPress={sharePass} />
  );

  const hasFreeSeat = countFreeSeats(tour, totals) > 0;
  const addAnotherButton = isNewGuest && tour.status === 'open' && hasFreeSeat && (
    <Button label="Add another" variant="outlined" onPress={() => replaceWithTour(tour.id, 'guests/new')} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={
          isBatch ? `Pass ${formatNumber(guestIndex + 1)} of ${formatNumber(guestIds.length)}` : 'Guest pass'
        }
        subtitle={joinDetails(guest.full_name, STATUS_TEXT[guest.status].label)}
        isModal
      />
      <ScreenBody contentStyle={styles.body}>
        {outage && (
          <Notice tone="warning" icon="cloud-offline" message={describeOutage(outage).passWarning} />
        )}
        <RowGroup>
          <PassTicket ref={ticketRef} guest={guest} tour={tour} />
        </RowGroup>
      </ScreenBody>
      <Footer>
        {isBatch ? (
          <PassStepper
            guestIds={guestIds}
            guestIndex={guestIndex}
            disabled={isRunning}
            onSelect={onSelectGuest}
          >
            {shareButton}
          </PassStepper>
        ) : (
          <ButtonRow secondary={addAnotherButton}>{shareButton}</ButtonRow>
        )}
      </Footer>
    </Screen>
  );
}

/** With `batchIds`, it steps through the passes of those guests, from `guestId`. */
export function GuestPassScreen({ tourId, guestId, batchIds = [], isNewGuest }) {
  const [selectedGuestId, setSelectedGuestId] = useState(null);
  return (
    <GuestLoader tourId={tourId} guestId={selectedGuestId ?? guestId}>
      {(guest, tourView) => (
        <GuestPass
          guest={guest}
          tourView={tourView}
          batchIds={batchIds}
          isNewGuest={isNewGuest}
          onSelectGuest={setSelectedGuestId}
        />
      )}
    </GuestLoader>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepperButton: { flex: 1 },
  body: { justifyContent: 'center', paddingBottom: SPACING.lg },
});
