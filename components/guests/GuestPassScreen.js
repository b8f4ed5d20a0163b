import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '../../lib/feedback/toasts';
import { useServices } from '../../lib/hooks/session/useServices';
import { useCommand } from '../../lib/hooks/ui/useCommand';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { logError } from '../../lib/logging/logger';
import { joinDetails } from '../../lib/text/details';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING } from '../../lib/theme';
import { replaceWithTour } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { GuestLoader } from './GuestLoader';
import { PassTicket } from './PassTicket';

function GuestPass({ guest, tourView }) {
  const { tour, totals } = tourView;
  const { shareImage } = useServices().adapters;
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

  const hasFreeSeat = totals.pax_expected < tour.capacity;
  const addAnotherButton = tour.status === 'open' && hasFreeSeat && (
    <Button label="Add another" variant="outlined" onPress={() => replaceWithTour(tour.id, 'guests/new')} />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Guest pass"
        subtitle={joinDetails(guest.full_name, STATUS_TEXT[guest.status].label)}
        isModal
      />
      <ScreenBody contentStyle={styles.body}>
        <RowGroup>
          <PassTicket ref={ticketRef} guest={guest} tour={tour} />
        </RowGroup>
      </ScreenBody>
      <Footer>
        <ButtonRow secondary={addAnotherButton}>
          <Button label={shareLabel} icon="share-outline" isLoading={isRunning} onPress={sharePass} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

export function GuestPassScreen({ tourId, guestId }) {
  return (
    <GuestLoader tourId={tourId} guestId={guestId}>
      {(guest, tourView) => <GuestPass guest={guest} tourView={tourView} />}
    </GuestLoader>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
