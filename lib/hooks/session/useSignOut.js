import { useState } from 'react';

import { useCommand } from '../ui/useCommand';
import { useAlerts } from './useAlerts';
import { useServices } from './useServices';
import { useSession } from './useSession';

const FLUSH_TIMEOUT_MS = 3000;

/**
 * Signs out after an attempt to flush the queue. Pending actions that remain, or `newAlerts` raised since
 * the request, set `isConfirming` instead.
 */
export function useSignOut() {
  const { signOut } = useServices().sessionManager;
  const { stores, sync } = useSession();
  const alerts = useAlerts();
  const [earlierAlerts, setEarlierAlerts] = useState(null);

  async function flushWithTimeout() {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
    });
    await Promise.race([sync.flushAllActions(), timeout]);
    clearTimeout(timer);
  }

  const { runCommand: requestSignOut, isRunning } = useCommand(async () => {
    const alertsBeforeFlush = stores.queueStore.getState().alerts;
    await flushWithTimeout();
    const queue = stores.queueStore.getState();
    const hasNewAlert = queue.alerts.some((alert) => !alertsBeforeFlush.includes(alert));
    if (queue.actions.length > 0 || hasNewAlert) setEarlierAlerts(alertsBeforeFlush);
    else await signOut();
  });

  const isConfirming = earlierAlerts !== null;
  return {
    requestSignOut,
    isRunning,
    isConfirming,
    newAlerts: isConfirming ? alerts.filter((alert) => !earlierAlerts.includes(alert)) : [],
    confirmSignOut: signOut,
    cancelSignOut: () => setEarlierAlerts(null),
  };
}
