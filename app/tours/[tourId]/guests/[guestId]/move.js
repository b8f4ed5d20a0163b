import { useLocalSearchParams } from 'expo-router';

import { MoveBookingScreen } from '../../../../../components/guests/MoveBookingScreen';

export default function MoveBookingRoute() {
  const { tourId, guestId } = useLocalSearchParams();
  return <MoveBookingScreen tourId={tourId} guestId={guestId} />;
}
