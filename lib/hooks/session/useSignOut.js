import { useState } from 'react';

import { ignoreErrorCode } from '../../domain/errors';
import { awaitWithTimeout } from '../../domain/timeouts';
import { logError } from '../../logging/logger';
import { useCommand } from '../ui/useCommand';
import { useAlertDisplay } from './useAlertDisplay';
import { useAlerts } from './useAlerts';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useOutage } from './useSyncStatus';

const SERVER_TIMEOUT_MS = 3000;

/**
 * Signs out after an attempt to flush the queue. An unreachable server, pending actions that remain, or
 * `newAlerts` raised since the request, set `isConfirming` instead.
 */
export function useSignOut() {
  const { signOut } = useServices().sessionManager;
  const { stores, sync, account } = useSession();
  const alerts = useAlerts();
  const [earlierAlerts, setEarlierAlerts] = useState(null);
  const [isProbing, setIsProbing] = useState(false);
  const outage = useOutage();

  /** Updates `isOnline`, which stays true on a hanging network until a request times out. */
  async function probeServer() {
    setIsProbing(true);
    await account.refreshAccount().catch((error) => logError('refreshAccount', error));
    setIsProbing(false);
  }

  /** Resolves to true when both the flush and the probe have ended within SERVER_TIMEOUT_MS. */
  function flushAndProbe() {
    const completion = Promise.all([sync.flushAllActions(), probeServer()]);
    return awaitWithTimeout(completion, SERVER_TIMEOUT_MS)
      .catch(ignoreErrorCode('request_timed_out'))
      .then(Boolean);
  }

  const { runCommand: requestSignOut, isRunning } = useCommand(async () => {
    const alertsBeforeFlush = stores.queueStore.getState().alerts;
    const hasResponded = (await flushAndProbe()) && stores.syncStatusStore.getState().isOnline;
    const queue = stores.queueStore.getState();
    const hasNewAlert = queue.alerts.some((alert) => !alertsBeforeFlush.includes(alert));
    if (!hasResponded || queue.actions.length > 0 || hasNewAlert) setEarlierAlerts(alertsBeforeFlush);
    else await signOut();
  });

  const isConfirming = earlierAlerts !== null;
  useAlertDisplay(() => isRunning || isConfirming);
  return {
    requestSignOut,
    isRunning,
    isConfirming,
    outage: outage ?? (isProbing ? 'network' : null),
    newAlerts: isConfirming ? alerts.filter((alert) => !earlierAlerts.includes(alert)) : [],
    confirmSignOut: signOut,
    cancelSignOut: () => setEarlierAlerts(null),
  };
}
