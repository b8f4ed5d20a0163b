import { useShallow } from 'zustand/react/shallow';

import { shiftDate } from '../../domain/calendar';
import { selectToursOnDate } from '../../domain/tourList';
import { useClock } from '../session/useClock';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

function useToursOnDate(date) {
  return useStoreWhileFocused(
    useSession().stores.tourStore,
    useShallow((cache) => selectToursOnDate(cache, date)),
  );
}

/**
 * The cached tours of `date`. Today's list also has yesterday's open tours, as `previousDayOpenTours`.
 * `refreshedAt` is null while the date's list is not cached.
 */
export function useTourList(date) {
  const { today } = useClock();
  const tours = useToursOnDate(date);
  const previousDayTours = useToursOnDate(shiftDate(date, -1));
  const refreshedAt = useStoreWhileFocused(
    useSession().stores.tourStore,
    (cache) => cache.tourListsByDate.get(date)?.refreshedAt ?? null,
  );

  const previousDayOpenTours =
    date === today ? previousDayTours.filter((tour) => tour.status === 'open') : [];
  return { tours, previousDayOpenTours, refreshedAt };
}
