import { useLocalSearchParams } from 'expo-router';

import { OverrideNoteScreen } from '../../../components/manifest/OverrideNoteScreen';

export default function OverrideNoteRoute() {
  const { tourId, guestId, alertId } = useLocalSearchParams();
  return <OverrideNoteScreen tourId={tourId} guestId={guestId} alertId={alertId} />;
}
