import { useStore } from 'zustand';

import { useSession } from './useSession';

export function useSyncStatus() {
  const { syncStatusStore, queueStore } = useSession();
  return {
    isOnline: useStore(syncStatusStore, (status) => status.isOnline),
    pendingActionCount: useStore(queueStore, (queue) => queue.actions.length),
  };
}

export function useLastSyncedAt() {
  return useStore(useSession().tourStore, (cache) => cache.lastSyncedAt);
}

export function usePendingActions() {
  return useStore(useSession().queueStore, (queue) => queue.actions);
}
