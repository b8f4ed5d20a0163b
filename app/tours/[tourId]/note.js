import { useLocalSearchParams } from 'expo-router';

import { OverrideNoteScreen } from '../../../components/manifest/OverrideNoteScreen';

export default function OverrideNoteRoute() {
  const { tourId, guestId } = useLocalSearchParams();
  return <OverrideNoteScreen tourId={tourId} guestId={guestId} />;
}
