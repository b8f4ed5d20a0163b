import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyPendingActions } from '../../domain/pendingActions';
import { parseSearchQuery, searchGuests, searchTours } from '../../domain/search';
import { useRefresh } from '../session/useRefresh';
import { useSession } from '../session/useSession';
import { usePendingActions } from '../session/useSyncStatus';
import { useTourList } from './useTourList';

/**
 * Searches the tours of `date` and their cached guests, and downloads the guests that are missing.
 * A match is `{ id, tour }` or `{ id, tour, guest }`.
 */
export function useDaySearch(date, searchText) {
  const { stores, sync } = useSession();
  const refresh = useRefresh(sync.refreshDateWithGuests, date);
  const { tours, previousDayOpenTours, refreshedAt } = useTourList(date);
  const recordsByTourId = useStore(stores.tourStore, (cache) => cache.recordsByTourId);
  const pendingActions = usePendingActions();
  const query = useMemo(() => parseSearchQuery(searchText), [searchText]);

  function searchTourGuests(tour) {
    const guests = searchGuests(recordsByTourId.get(tour.id)?.guests ?? [], query);
    return applyPendingActions(guests, pendingActions).map((guest) => ({ id: guest.id, tour, guest }));
  }

  const allTours = [...previousDayOpenTours, ...tours];
  return {
    query,
    matches: query
      ? [
          ...searchTours(allTours, query).map((tour) => ({ id: tour.id, tour })),
          ...allTours.flatMap(searchTourGuests),
        ]
      : [],
    isComplete: refreshedAt !== null && allTours.every((tour) => recordsByTourId.has(tour.id)),
    refresh,
  };
}
