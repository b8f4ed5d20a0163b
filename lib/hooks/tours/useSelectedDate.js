import { useState } from 'react';

import { useClock } from '../session/useClock';

/** "Today" is stored as null, so an app left on it overnight follows the date. */
export function useSelectedDate() {
  const { today } = useClock();
  const [otherDate, setOtherDate] = useState(null);
  if (otherDate === today) setOtherDate(null);
  return [otherDate ?? today, setOtherDate];
}
