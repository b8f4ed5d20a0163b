import { useStore } from 'zustand';

import { getMonthStart, shiftMonth } from '../domain/calendar';
import { findNextTourDate } from '../domain/tourList';
import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

/** Returns the set of dates known to have tours, and refreshes the month of `date` and both beside it. */
export function useTourDates(date) {
  const { tourStore, refreshCalendar } = useSession();
  useRefresh(refreshCalendar, shiftMonth(getMonthStart(date), -1));
  return useStore(tourStore, (cache) => cache.tourDates);
}

export function useNextTourDate(date) {
  const { tourStore, refreshNextTourDate } = useSession();
  useRefresh(refreshNextTourDate, date);
  return useStore(tourStore, (cache) => findNextTourDate(cache.tourDates, date));
}
