import { useLocalSearchParams } from 'expo-router';

import { NewGuestScreen } from '../../../../components/guests/NewGuestScreen';

export default function NewGuestRoute() {
  const { tourId } = useLocalSearchParams();
  return <NewGuestScreen tourId={tourId} />;
}
