import { useClock } from '../../lib/hooks/session/useClock';
import { formatDeparture } from '../../lib/text/dates';
import { returnToTour } from '../navigation';
import { TourLoader } from '../tourParts/TourLoader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';

function GuestFallback({ tour }) {
  const clock = useClock();
  return (
    <SimpleScreen title={tour.name} subtitle={formatDeparture(tour, clock)} isHero>
      <EmptyState
        icon="person-remove-outline"
        title="Guest not found"
        message="This booking may have been deleted or moved to another tour."
      >
        <Button label="Back to guest list" onPress={() => returnToTour(tour.id)} />
      </EmptyState>
    </SimpleScreen>
  );
}

/** Renders `children(guest, tourView)` from the tour cache. `retainedGuest` replaces a removed guest. */
export function GuestLoader({ tourId, guestId, retainedGuest, children }) {
  function renderGuest(tourView) {
    const guest = tourView.guests.find(({ id }) => id === guestId) ?? retainedGuest;
    return guest ? children(guest, tourView) : <GuestFallback tour={tourView.tour} />;
  }

  return <TourLoader tourId={tourId}>{renderGuest}</TourLoader>;
}
