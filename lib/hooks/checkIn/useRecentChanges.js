import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isLatestChange } from '../../domain/pendingActions';
import { isTransitionAllowed } from '../../domain/transitions';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

const UNDO_TIMEOUT_MS = 10_000;

/**
 * A screen's own status changes, as `{ action, previousGuest, canUndo }`. Each is listed for UNDO_TIMEOUT_MS,
 * and only while it is its guest's latest change.
 */
export function useRecentChanges() {
  const { tourStore, queueStore } = useSession().stores;
  const [changes, setChanges] = useState([]);
  const pendingActions = useStoreWhileFocused(queueStore, (queue) => queue.actions);
  const eventLists = useStoreWhileFocused(
    tourStore,
    useShallow((cache) =>
      changes.map(({ action }) => cache.recordsByTourId.get(action.payload.tour_id)?.events),
    ),
  );

  const [oldestChange] = changes;
  useEffect(() => {
    if (!oldestChange) return undefined;
    const timer = setTimeout(
      () => setChanges((listedChanges) => listedChanges.filter((change) => change !== oldestChange)),
      oldestChange.expiresAtMs - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [oldestChange]);

  function addRecentChange(action, previousGuest) {
    const change = {
      action,
      previousGuest,
      canUndo: isTransitionAllowed(action.payload.to_status, previousGuest.status),
      expiresAtMs: performance.now() + UNDO_TIMEOUT_MS,
    };
    setChanges((listedChanges) => [...listedChanges, change]);
  }

  const recentChanges = changes.filter(({ action }, index) =>
    isLatestChange({ events: eventLists[index] ?? [], pendingActions }, action),
  );
  return { recentChanges, addRecentChange };
}
