import { useLocalSearchParams } from 'expo-router';

import { GuestDetailScreen } from '../../../../../components/guests/GuestDetailScreen';

export default function GuestDetailRoute() {
  const { tourId, guestId } = useLocalSearchParams();
  return <GuestDetailScreen tourId={tourId} guestId={guestId} />;
}
