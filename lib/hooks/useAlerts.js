import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from './useSession';

export function useAlerts() {
  return useStore(useSession().queueStore, (queue) => queue.alerts);
}

/** Calls `onNewAlerts(alerts)` whenever alerts are added. */
export function useNewAlertListener(onNewAlerts) {
  const { queueStore } = useSession();

  useEffect(
    () =>
      queueStore.subscribe(({ alerts }, previousQueue) => {
        const newAlerts = alerts.filter((alert) => !previousQueue.alerts.includes(alert));
        if (newAlerts.length > 0) onNewAlerts(newAlerts);
      }),
    [queueStore, onNewAlerts],
  );
}
