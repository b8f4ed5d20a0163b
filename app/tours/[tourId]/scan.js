import { useLocalSearchParams } from 'expo-router';

import { ScannerScreen } from '../../../components/scanner/ScannerScreen';

export default function ScannerRoute() {
  const { tourId } = useLocalSearchParams();
  return <ScannerScreen tourId={tourId} />;
}
