import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { shiftDate } from '../domain/calendar';
import { selectToursOnDate } from '../domain/tourList';
import { useClock } from './useClock';
import { useSession } from './useSession';

function useToursOnDate(date) {
  return useStore(
    useSession().tourStore,
    useShallow((cache) => selectToursOnDate(cache, date)),
  );
}

/**
 * The cached tours of `date`. Today's list also has yesterday's open tours, as `overnightTours`.
 * `refreshedAt` is null while the date's list is not cached.
 */
export function useTourList(date) {
  const { today } = useClock();
  const tours = useToursOnDate(date);
  const previousDayTours = useToursOnDate(shiftDate(date, -1));
  const refreshedAt = useStore(
    useSession().tourStore,
    (cache) => cache.tourListsByDate.get(date)?.refreshedAt ?? null,
  );

  const overnightTours = date === today ? previousDayTours.filter((tour) => tour.status === 'open') : [];
  return { tours, overnightTours, refreshedAt };
}
