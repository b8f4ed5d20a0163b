import { useSelectedDate } from '../../lib/hooks/tours/useSelectedDate';
import { AlertBar } from '../sync/AlertBar';
import { Screen } from '../ui/Screen';
import { TourListBody } from './TourListBody';
import { TourListHeader } from './TourListHeader';

export function TourListScreen() {
  const [date, selectDate] = useSelectedDate();

  return (
    <Screen hasDarkHeader>
      <TourListHeader date={date} onSelectDate={selectDate} />
      <TourListBody key={date} date={date} onSelectDate={selectDate} />
      <AlertBar />
    </Screen>
  );
}
