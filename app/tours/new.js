import { useLocalSearchParams } from 'expo-router';

import { NewTourScreen } from '../../components/tours/NewTourScreen';
import { useDateParam } from '../../lib/hooks/tours/useDateParam';

export default function NewTourRoute() {
  const { sourceTourId } = useLocalSearchParams();
  const date = useDateParam();
  return <NewTourScreen date={date} sourceTourId={sourceTourId} />;
}
