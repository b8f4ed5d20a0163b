import { listSearchedTours } from '../../domain/daySearch';
import { applyPendingActions } from '../../domain/pendingActions';
import { getSortedGuests } from '../../domain/tourRecord';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';
import { useTourList } from './useTourList';
import { useTourSubscription } from './useTourSubscription';

/** The tours of `date` and their cached guests. `isComplete` is false while a guest list is not cached. */
export function useDayGuests(date) {
  const { tourStore, queueStore } = useSession().stores;
  const tourList = useTourList(date);
  const recordsByTourId = useStoreWhileFocused(tourStore, (cache) => cache.recordsByTourId);
  const pendingActions = useStoreWhileFocused(queueStore, (queue) => queue.actions);

  const tours = listSearchedTours(tourList);
  useTourSubscription(tours.map((tour) => tour.id));
  const records = tours.flatMap((tour) => recordsByTourId.get(tour.id) ?? []);
  return {
    tours,
    guests: applyPendingActions(records.flatMap(getSortedGuests), pendingActions),
    isComplete: tourList.refreshedAt !== null && records.length === tours.length,
  };
}
