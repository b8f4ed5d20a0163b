import { useLocalSearchParams } from 'expo-router';

import { GuestPassScreen } from '../../../../../components/guests/GuestPassScreen';

export default function GuestPassRoute() {
  const { tourId, guestId, batchIds, isNewGuest } = useLocalSearchParams();
  return (
    <GuestPassScreen
      tourId={tourId}
      guestId={guestId}
      batchIds={batchIds?.split(',')}
      isNewGuest={isNewGuest === 'true'}
    />
  );
}
