import { TourListBody } from '../../components/tours/TourListBody';
import { TourListHeader } from '../../components/tours/TourListHeader';
import { Screen } from '../../components/ui/Screen';
import { useSelectedDate } from '../../lib/hooks/useSelectedDate';

export default function TourListScreen() {
  const [date, selectDate] = useSelectedDate();

  return (
    <Screen>
      <TourListHeader date={date} onSelectDate={selectDate} />
      <TourListBody key={date} date={date} onSelectDate={selectDate} />
    </Screen>
  );
}
