import { useState } from 'react';

import { listGuestChanges } from '../../lib/domain/closeSummary';
import { useBookedGuests } from '../../lib/hooks/checkIn/useBookedGuests';
import { useClock } from '../../lib/hooks/session/useClock';
import { useOutage } from '../../lib/hooks/session/useSyncStatus';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { useIsShortScreen } from '../../lib/hooks/ui/useIsShortScreen';
import { formatDate, formatTourWithDeparture } from '../../lib/text/dates';
import { formatStatusCounts } from '../../lib/text/manifest';
import { describeOutage } from '../../lib/text/outages';
import { ContactButton } from '../guestParts/ContactButton';
import { GuestRow } from '../guestParts/GuestRow';
import { TourRedirect } from '../navigation';
import { AlertSummary } from '../sync/AlertSummary';
import { InactiveQueueNotices } from '../sync/InactiveQueueNotices';
import { HeadCount } from '../tourParts/HeadCount';
import { StatusCounters } from '../tourParts/StatusCounters';
import { TourLoader } from '../tourParts/TourLoader';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { Chip } from '../ui/Chip';
import { KeyboardFooter } from '../ui/KeyboardFooter';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { CloseConfirmation } from './CloseConfirmation';
import { NoShowSummary } from './NoShowSummary';
import { SilentDeviceNotices } from './SilentDeviceNotices';

function CloseManifest({ tourView }) {
  const { tour, totals, guests } = tourView;
  const clock = useClock();
  const outage = useOutage();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  const { bookedGuests, newGuests, listRevision } = useBookedGuests(guests);
  const [confirmedGuests, setConfirmedGuests] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function renderBookedGuest(guest) {
    return (
      <GuestRow
        guest={guest}
        trailing={newGuests.includes(guest) && <Chip label="New" tone="info" />}
        control={guest.phone && <ContactButton guest={guest} method="call" />}
        accessible
      />
    );
  }

  const header = (
    <>
      <Card>
        <HeadCount totals={totals} suffix={isNarrowScreen ? '' : ' checked in'} />
        {/* On a short screen, the counters would move the booked guests out of the viewport. */}
        {isShortScreen ? (
          <Text variant="caption" color="textMuted">
            {formatStatusCounts(totals)}
          </Text>
        ) : (
          <StatusCounters totals={totals} />
        )}
      </Card>
      {outage && (
        <Notice tone="warning" icon="cloud-offline-outline" message={describeOutage(outage).closeWarning} />
      )}
      {tour.tour_date > clock.today && (
        <Notice
          tone="warning"
          icon="calendar"
          title="This tour isn’t today"
          message={`It departs on ${formatDate(tour.tour_date, 'EEEE, d MMMM')}. Once it is closed, nobody can check in.`}
        />
      )}
      {!outage && <SilentDeviceNotices tour={tour} />}
      <InactiveQueueNotices tourId={tour.id} />
      <AlertSummary tourId={tour.id} />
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
