import { useLocalSearchParams } from 'expo-router';

import { GuestPassScreen } from '../../../../../components/guests/GuestPassScreen';

export default function GuestPassRoute() {
  const { tourId, guestId } = useLocalSearchParams();
  return <GuestPassScreen tourId={tourId} guestId={guestId} />;
}
