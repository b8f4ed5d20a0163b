import { useLocalSearchParams } from 'expo-router';

import { EditGuestScreen } from '../../../../../components/guests/EditGuestScreen';

export default function EditGuestRoute() {
  const { tourId, guestId } = useLocalSearchParams();
  return <EditGuestScreen tourId={tourId} guestId={guestId} />;
}
