import { useLocalSearchParams } from 'expo-router';

import { TourOverviewScreen } from '../../../components/overview/TourOverviewScreen';

export default function TourOverviewRoute() {
  const { tourId, focus } = useLocalSearchParams();
  return <TourOverviewScreen tourId={tourId} focus={focus} />;
}
