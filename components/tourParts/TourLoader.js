import { useRefresh } from '../../lib/hooks/session/useRefresh';
import { useSession } from '../../lib/hooks/session/useSession';
import { useTourSubscription } from '../../lib/hooks/tours/useTourSubscription';
import { useIsTourDeleted, useTourView } from '../../lib/hooks/tours/useTourView';
import { returnToTourList } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { SimpleScreen } from '../ui/SimpleScreen';
import { RowsSkeleton } from '../ui/Skeleton';

function TourFallback({ tourId, refresh, skeleton }) {
  const isDeleted = useIsTourDeleted(tourId);

  if (isDeleted) {
    return (
      <EmptyState icon="trail-sign-outline" title="Tour not found" message="It may have been deleted.">
        <Button label="Back to tours" onPress={returnToTourList} />
      </EmptyState>
    );
  }
  if (!refresh.error) return skeleton;
  return (
    <LoadFailure
      refresh={refresh}
      offlineTitle="This tour isn’t on your phone"
      offlineMessage="You’re offline. Connect once to download its guest list."
    />
  );
}

/** Renders `children(tourView, refresh)` from the tour cache, and keeps the tour up to date. */
export function TourLoader({ tourId, skeleton = <RowsSkeleton />, children }) {
  const { stores, sync } = useSession();
  const tourView = useTourView(tourId);
  const refresh = useRefresh(sync.refreshOpenedTour, tourId);
  // A tourId from a deep link can be malformed, which would make the server close the socket.
  useTourSubscription(tourView ? [tourId] : []);

  if (tourView) return children(tourView, refresh);
  return (
    <SimpleScreen title={stores.tourStore.findTour(tourId)?.name ?? 'Tour'} isHero>
      <TourFallback tourId={tourId} refresh={refresh} skeleton={skeleton} />
    </SimpleScreen>
  );
}
