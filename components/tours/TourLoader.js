import { useLocalSearchParams } from 'expo-router';

import { useRefresh } from '../../lib/hooks/useRefresh';
import { useSession } from '../../lib/hooks/useSession';
import { useIsTourDeleted, useTourView } from '../../lib/hooks/useTourView';
import { returnToTourList } from '../navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { SimpleScreen } from '../ui/SimpleScreen';
import { RowsSkeleton } from '../ui/Skeleton';

function MissingTour({ tourId, refresh, skeleton }) {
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

/** Renders `children(tourView)` for the route's tour from the cache, and refreshes it in the background. */
export function TourLoader({ skeleton = <RowsSkeleton />, children }) {
  const { tourId } = useLocalSearchParams();
  const { refreshTour, tourStore } = useSession();
  const tourView = useTourView(tourId);
  const refresh = useRefresh(refreshTour, tourId);

  if (tourView) return children(tourView, refresh);
  return (
    <SimpleScreen title={tourStore.findTour(tourId)?.name ?? 'Tour'} isHero>
      <MissingTour tourId={tourId} refresh={refresh} skeleton={skeleton} />
    </SimpleScreen>
  );
}
