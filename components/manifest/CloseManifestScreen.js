import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listGuestChanges } from '../../lib/domain/closeSummary';
import { useBookedGuests } from '../../lib/hooks/checkIn/useBookedGuests';
import { useClock } from '../../lib/hooks/session/useClock';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatTourWithDeparture } from '../../lib/text/dates';
import { formatStatusCounts } from '../../lib/text/manifest';
import { RADIUS } from '../../lib/theme';
import { ContactButton } from '../guestParts/ContactButton';
import { GuestRow } from '../guestParts/GuestRow';
import { TourRedirect } from '../navigation';
import { AlertBar } from '../sync/AlertBar';
import { AlertSummary } from '../sync/AlertSummary';
import { HeadCount, HeadCountLine } from '../tourParts/HeadCount';
import { StatusCounters } from '../tourParts/StatusCounters';
import { TourLoader } from '../tourParts/TourLoader';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { CloseConfirmation } from './CloseConfirmation';
import { CloseWarnings } from './CloseWarnings';
import { NoShowSummary } from './NoShowSummary';

/** A new guest has a tint and a word, because a chip would narrow the name and make the row taller. */
function BookedGuestRow({ guest, isNew }) {
  const newGuestSummary = (
    <>
      <Text variant="label" color="booked">
        New
      </Text>
      {` · ${guest.booking_ref}`}
    </>
  );
  return (
    <GuestRow
      guest={guest}
      {...(isNew && { tone: 'info', summary: newGuestSummary })}
      subtitleLineCount={2}
      control={guest.phone && <ContactButton guest={guest} method="call" />}
      accessible
    />
  );
}

function CloseTotals({ totals, isCompact }) {
  const suffix = useIsNarrowScreen() ? '' : ' checked in';

  if (isCompact) {
    // A no-break space keeps each count on the line of its status.
    const statusCounts = formatStatusCounts(totals).replace(/(\d) /g, '$1\u00a0');
    return (
      <View>
        <HeadCountLine totals={totals} suffix={suffix} />
        <Text variant="caption" color="textMuted" isScaleCapped>
          {`Bookings: ${statusCounts}`}
        </Text>
      </View>
    );
  }
  return (
    <Card>
      <HeadCount totals={totals} suffix={suffix} />
      <StatusCounters totals={totals} />
    </Card>
  );
}

function CloseManifest({ tourView }) {
  const { tour, totals, guests } = tourView;
  const clock = useClock();
  // At full size, the totals and messages would move the booked guests out of a short viewport.
  const isCompact = useIsShortScreen();
  const { bookedGuests, newGuests, listRevision } = useBookedGuests(guests);
  const [confirmedGuests, setConfirmedGuests] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function renderBookedGuest(guest) {
    return <BookedGuestRow guest={guest} isNew={newGuests.includes(guest)} />;
  }

  const header = (
    <>
      <CloseTotals totals={totals} isCompact={isCompact} />
      <CloseWarnings tour={tour} isCompact={isCompact} />
      {isCompact ? <AlertBar tourId={tour.id} style={styles.alertBar} /> : <AlertSummary tourId={tour.id} />}
      <NoShowSummary bookingCount={bookedGuests.length} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Close manifest"
        subtitle={formatTourWithDeparture(tour, clock)}
        isModal
        dismissLabel="Back to guest list"
        isDismissDisabled={isSubmitting}
      />
      <CardList
        items={bookedGuests}
        renderRow={renderBookedGuest}
        header={header}
        scrollResetKey={listRevision}
      />
      <KeyboardFooter>
        {/* The key resets the form, so that a typed CLOSE never confirms a guest who was listed later. */}
        <CloseConfirmation
          key={listRevision}
          tourView={tourView}
          newGuests={newGuests}
          guestChanges={confirmedGuests ? listGuestChanges(confirmedGuests, guests) : []}
          onConfirm={() => setConfirmedGuests(guests)}
          onSubmittingChange={setIsSubmitting}
        />
      </KeyboardFooter>
    </Screen>
  );
}

/** Redirects to Manifest once the tour is closed, whether by this device's response or by a delta. */
export function CloseManifestScreen({ tourId }) {
  return (
    <TourLoader tourId={tourId}>
      {(tourView) =>
        tourView.tour.status === 'closed' ? (
          <TourRedirect tourId={tourId} screenName="manifest" />
        ) : (
          <CloseManifest tourView={tourView} />
        )
      }
    </TourLoader>
  );
}

const styles = StyleSheet.create({ alertBar: { borderRadius: RADIUS.field } });
