import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from './useSession';

/** The alerts of one tour or, without `tourId`, of all tours. */
export function useAlerts(tourId) {
  const alerts = useStore(useSession().stores.queueStore, (queue) => queue.alerts);
  return tourId ? alerts.filter((alert) => alert.tour_id === tourId) : alerts;
}

/** Calls `onNewAlerts(alerts)` whenever alerts are added. */
export function useNewAlertListener(onNewAlerts) {
  const { queueStore } = useSession().stores;

  useEffect(
    () =>
      queueStore.subscribe(({ alerts }, previousQueue) => {
        const newAlerts = alerts.filter((alert) => !previousQueue.alerts.includes(alert));
        if (newAlerts.length > 0) onNewAlerts(newAlerts);
      }),
    [queueStore, onNewAlerts],
  );
}
