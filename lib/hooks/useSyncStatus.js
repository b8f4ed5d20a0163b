import { useEffect, useState } from 'react';

import { useFocusedStore } from './useFocusedStore';
import { useSession } from './useSession';

const SYNC_DELAY_THRESHOLD_MS = 1500;

export function useIsOnline() {
  return useFocusedStore(useSession().syncStatusStore, (status) => status.isOnline);
}

export function useSyncStatus() {
  const pendingActionCount = useFocusedStore(useSession().queueStore, (queue) => queue.actions.length);
  return { isOnline: useIsOnline(), pendingActionCount };
}

/**
 * True while the queue holds actions that were not sent at once. On a good network an action is pending
 * for a few milliseconds, and an indicator would only flicker.
 */
export function useIsSyncDelayed() {
  const { isOnline, pendingActionCount } = useSyncStatus();
  const hasPendingActions = pendingActionCount > 0;
  const [wasDelayed, setWasDelayed] = useState(hasPendingActions);
  const isDelayed = hasPendingActions && (wasDelayed || !isOnline);
  if (isDelayed !== wasDelayed) setWasDelayed(isDelayed);

  useEffect(() => {
    if (!hasPendingActions) return undefined;
    const timer = setTimeout(() => setWasDelayed(true), SYNC_DELAY_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [hasPendingActions]);

  return isDelayed;
}

export function useLastSyncedAt() {
  return useFocusedStore(useSession().tourStore, (cache) => cache.lastSyncedAt);
}

export function usePendingActions() {
  return useFocusedStore(useSession().queueStore, (queue) => queue.actions);
}
