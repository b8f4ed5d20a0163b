import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildTourView } from '../domain/tourRecord';
import { useFocusedStore } from './useFocusedStore';
import { useSession } from './useSession';

export function useTourRecord(tourId) {
  return useFocusedStore(useSession().tourStore, (cache) => cache.recordsByTourId.get(tourId));
}

/** Returns the cached tour with its pending actions applied, or null when it is not cached. */
export function useTourView(tourId) {
  const record = useTourRecord(tourId);
  const pendingActions = useFocusedStore(
    useSession().queueStore,
    useShallow((queue) => queue.actions.filter((action) => action.payload.tour_id === tourId)),
  );
  return useMemo(() => (record ? buildTourView(record, pendingActions) : null), [record, pendingActions]);
}

export function useIsTourDeleted(tourId) {
  return useFocusedStore(useSession().tourStore, (cache) => cache.deletedTourIds.has(tourId));
}
