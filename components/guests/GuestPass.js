import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '../../lib/feedback/toasts';
import { useCommand } from '../../lib/hooks/useCommand';
import { useIsNarrowScreen } from '../../lib/hooks/useIsNarrowScreen';
import { useServices } from '../../lib/hooks/useServices';
import { joinDetails } from '../../lib/text/details';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { SPACING } from '../../lib/theme';
import { getTourPath } from '../navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PassTicket } from './PassTicket';

export function GuestPass({ guest, tourView }) {
  const { tour, totals } = tourView;
  const { shareImage } = useServices().adapters;
  // Stacked buttons would cover part of the QR code.
  const shareLabel = useIsNarrowScreen() ? 'Share' : 'Share image';
  const ticketRef = useRef(null);
  const { runCommand: sharePass, isRunning } = useCommand(() =>
    shareImage(ticketRef, { fileName: `pass-${guest.booking_ref}.png`, title: 'Guest pass' }).catch(() =>
      showToast({ message: 'The image couldn’t be shared. Try again.', isError: true }),
    ),
  );

  const hasFreeSeat = totals.pax_expected < tour.capacity;
  const addAnotherButton = tour.status === 'open' && hasFreeSeat && (
    <Button
      label="Add another"
      variant="outlined"
      onPress={() => router.replace(getTourPath(tour.id, 'guests/new'))}
    />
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

const styles = StyleSheet.create({
  body: { justifyContent: 'center', paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
