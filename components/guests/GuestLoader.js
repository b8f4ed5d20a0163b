import { useLocalSearchParams } from 'expo-router';

import { returnToTour } from '../navigation';
import { TourLoader } from '../tours/TourLoader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SimpleScreen } from '../ui/SimpleScreen';

function MissingGuest({ tour }) {
  return (
    <SimpleScreen title={tour.name} isHero>
      <EmptyState
        icon="person-remove-outline"
        title="Guest not found"
        message="This booking may have been deleted."
      >
        <Button label="Back to guest list" onPress={() => returnToTour(tour.id)} />
      </EmptyState>
    </SimpleScreen>
  );
}

/** Renders `children(guest, tourView)` for the route's guest. */
export function GuestLoader({ children }) {
  const { guestId } = useLocalSearchParams();

  function renderGuest(tourView) {
    const guest = tourView.guests.find(({ id }) => id === guestId);
    return guest ? children(guest, tourView) : <MissingGuest tour={tourView.tour} />;
  }

  return <TourLoader>{renderGuest}</TourLoader>;
}
