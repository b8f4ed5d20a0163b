import { TourLoader } from '../../../components/tours/TourLoader';
import { TourOverview } from '../../../components/tours/TourOverview';
import { OverviewSkeleton } from '../../../components/ui/Skeleton';

export default function TourOverviewScreen() {
  return (
    <TourLoader skeleton={<OverviewSkeleton />}>
      {(tourView, refresh) => <TourOverview tourView={tourView} refresh={refresh} />}
    </TourLoader>
  );
}
