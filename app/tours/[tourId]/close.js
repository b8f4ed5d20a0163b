import { useLocalSearchParams } from 'expo-router';

import { CloseManifestScreen } from '../../../components/manifest/CloseManifestScreen';

export default function CloseManifestRoute() {
  const { tourId } = useLocalSearchParams();
  return <CloseManifestScreen tourId={tourId} />;
}
