import { useEffect, useState } from 'react';

import { useStoreWhileFocused } from '../ui/useStoreWhileFocused';
import { useSession } from './useSession';

const SYNC_DELAY_THRESHOLD_MS = 1500;

export function useIsOnline() {
  return useStoreWhileFocused(useSession().stores.syncStatusStore, (status) => status.isOnline);
}

/** Returns why the session is not online, 'network' or 'server', or null while it is. */
export function useOutage() {
  return useStoreWhileFocused(useSession().stores.syncStatusStore, ({ isOnline, isServerFailing }) => {
    if (isOnline) return null;
    return isServerFailing ? 'server' : 'network';
  });
}

export function useSyncStatus() {
  const pendingActionCount = useStoreWhileFocused(
    useSession().stores.queueStore,
    (queue) => queue.actions.length,
  );
  return { outage: useOutage(), pendingActionCount };
}

/**
 * True while the queue holds actions that were not sent at once. On a good network an action is pending
 * for a few milliseconds, and an indicator would only flicker.
 */
export function useIsSyncDelayed() {
  const { outage, pendingActionCount } = useSyncStatus();
  const hasPendingActions = pendingActionCount > 0;
  const [wasDelayed, setWasDelayed] = useState(hasPendingActions);
  const isDelayed = hasPendingActions && (wasDelayed || outage !== null);
  if (isDelayed !== wasDelayed) setWasDelayed(isDelayed);

  useEffect(() => {
    if (!hasPendingActions) return undefined;
    const timer = setTimeout(() => setWasDelayed(true), SYNC_DELAY_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [hasPendingActions]);

  return isDelayed;
}

export function useLastSyncedAt() {
  return useStoreWhileFocused(useSession().stores.tourStore, (cache) => cache.lastSyncedAt);
}

export function usePendingActions() {
  return useStoreWhileFocused(useSession().stores.queueStore, (queue) => queue.actions);
}
