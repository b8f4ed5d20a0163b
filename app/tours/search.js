import { useLocalSearchParams } from 'expo-router';

import { DaySearchScreen } from '../../components/tours/DaySearchScreen';
import { useDateParam } from '../../lib/hooks/tours/useDateParam';

export default function DaySearchRoute() {
  const date = useDateParam();
  const { searchText } = useLocalSearchParams();
  return <DaySearchScreen date={date} initialSearchText={searchText?.toString()} />;
}
