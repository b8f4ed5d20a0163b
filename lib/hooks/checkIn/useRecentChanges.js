import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isLatestChange, UNDO_TIMEOUT_MS } from '../../domain/pendingActions';
import { isTransitionAllowed } from '../../domain/transitions';
import { useSession } from '../session/useSession';
import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';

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

  function removeChange(change) {
    setChanges((listedChanges) => listedChanges.filter((other) => other !== change));
  }

  function addRecentChange(action, previousGuest) {
    const change = {
      action,
      previousGuest,
      canUndo: isTransitionAllowed(action.payload.to_status, previousGuest.status),
    };
    setChanges((listedChanges) => [...listedChanges, change]);
    setTimeout(() => removeChange(change), UNDO_TIMEOUT_MS);
  }

  const recentChanges = changes.filter(({ action }, index) =>
    isLatestChange({ events: eventLists[index] ?? [], pendingActions }, action),
  );
  return { recentChanges, addRecentChange };
}
