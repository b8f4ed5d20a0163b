import { useLocalSearchParams } from 'expo-router';

import { isCalendarDate } from '../../domain/calendar';
import { useClock } from '../session/useClock';

/** The route parameter `date`, or today when a deep link has none or a malformed one. */
export function useDateParam() {
  const { date } = useLocalSearchParams();
  const { today } = useClock();
  return isCalendarDate(date) ? date : today;
}
