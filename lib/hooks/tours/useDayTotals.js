import { calculateDayTotals } from '../../domain/tourList';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

/** The people checked in and expected on `tours`, with the pending actions applied. */
export function useDayTotals(tours) {
  const { tourStore, queueStore } = useSession().stores;
  const recordsByTourId = useStoreWhileFocused(tourStore, (cache) => cache.recordsByTourId);
  const pendingActions = useStoreWhileFocused(queueStore, (queue) => queue.actions);
  return calculateDayTotals(tours, { recordsByTourId, pendingActions });
}
