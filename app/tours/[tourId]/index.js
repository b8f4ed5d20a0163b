import { TourLoader } from '../../../components/tours/TourLoader';
import { TourOverview } from '../../../components/tours/TourOverview';

export default function TourOverviewScreen() {
  return (
    <TourLoader>{(tourView, refresh) => <TourOverview tourView={tourView} refresh={refresh} />}</TourLoader>
  );
}
