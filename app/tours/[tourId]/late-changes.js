import { useLocalSearchParams } from 'expo-router';

import { LateChangesScreen } from '../../../components/manifest/LateChangesScreen';

export default function LateChangesRoute() {
  const { tourId } = useLocalSearchParams();
  return <LateChangesScreen tourId={tourId} />;
}
