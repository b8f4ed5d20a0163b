import { DaySearchScreen } from '../../components/tours/DaySearchScreen';
import { useDateParam } from '../../lib/hooks/tours/useDateParam';

export default function DaySearchRoute() {
  const date = useDateParam();
  return <DaySearchScreen date={date} />;
}
