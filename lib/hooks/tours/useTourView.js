import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { calculateTourTotals } from '../../domain/tourList';
import { buildTourView } from '../../domain/tourRecord';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

export function useTourRecord(tourId) {
  return useStoreWhileFocused(useSession().stores.tourStore, (cache) => cache.recordsByTourId.get(tourId));
}

function useTourActions(tourId) {
  return useStoreWhileFocused(
    useSession().stores.queueStore,
    useShallow((queue) => queue.actions.filter((action) => action.payload.tour_id === tourId)),
  );
}

export function useTourTotals(tour) {
  const record = useTourRecord(tour.id);
  const pendingActions = useTourActions(tour.id);
  return useMemo(() => calculateTourTotals(tour, record, pendingActions), [tour, record, pendingActions]);
}

/** Returns the cached tour with its pending actions applied, or null when it is not cached. */
export function useTourView(tourId) {
  const record = useTourRecord(tourId);
  const pendingActions = useTourActions(tourId);
  return useMemo(() => (record ? buildTourView(record, pendingActions) : null), [record, pendingActions]);
}

export function useIsTourDeleted(tourId) {
  return useStoreWhileFocused(useSession().stores.tourStore, (cache) => cache.deletedTourIds.has(tourId));
}
