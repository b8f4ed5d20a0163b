import { useStore } from 'zustand';

import { getMonthStart, shiftMonth } from '../../domain/calendar';
import { findNextTourDate } from '../../domain/tourList';
import { useRefresh } from '../session/useRefresh';
import { useSession } from '../session/useSession';

/** Returns the set of dates known to have tours, and refreshes the month of `date` and both beside it. */
export function useTourDates(date) {
  const { stores, sync } = useSession();
  useRefresh(sync.refreshCalendar, shiftMonth(getMonthStart(date), -1));
  return useStore(stores.tourStore, (cache) => cache.tourDates);
}

export function useNextTourDate(date) {
  const { stores, sync } = useSession();
  useRefresh(sync.refreshNextTourDate, date);
  return useStore(stores.tourStore, (cache) => findNextTourDate(cache.tourDates, date));
}
