import { useLocalSearchParams } from 'expo-router';

import { GuestBatchScreen } from '../../../../components/guests/batch/GuestBatchScreen';

export default function GuestBatchRoute() {
  const { tourId } = useLocalSearchParams();
  return <GuestBatchScreen tourId={tourId} />;
}
