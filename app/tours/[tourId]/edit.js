import { useLocalSearchParams } from 'expo-router';

import { EditTourScreen } from '../../../components/tours/EditTourScreen';

export default function EditTourRoute() {
  const { tourId } = useLocalSearchParams();
  return <EditTourScreen tourId={tourId} />;
}
