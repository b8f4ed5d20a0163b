import { useLocalSearchParams } from 'expo-router';

import { ManifestScreen } from '../../../components/manifest/ManifestScreen';

export default function ManifestRoute() {
  const { tourId } = useLocalSearchParams();
  return <ManifestScreen tourId={tourId} />;
}
