import { createLiveSocket } from './liveSocket';

const POLL_INTERVAL_MS = 30_000;
const STALE_TOUR_INTERVAL_MS = 60_000;

/** Decides when to sync: on start, on socket messages, on reconnect, and by polling while anything fails. */
export function createSyncScheduler({
  apiUrl,
  token,
  syncStatusStore,
  flushQueue,
  refreshAccount,
  refreshConflictNotices,
  prefetchTours,
  retryFailedWrites,
  refreshStaleTours,
  handleDeltaPush,
  handleSummaryPush,
  handleUserChanged,
  recordTaskFailure,
}) {
  let pollTimer = null;
  let staleTourTimer = null;

  /** Never rejects on an expected failure; `syncStatusStore` holds the outcome. */
  async function syncAll() {
    syncStatusStore.setState(({ syncRevision }) => ({
      hasFailedTask: false,
      syncRevision: syncRevision + 1,
    }));
    const tasks = [
      flushQueue(),
      refreshAccount(),
      refreshConflictNotices(),
      prefetchTours(),
      retryFailedWrites(),
    ];
    await Promise.all(tasks.map((task) => task.catch(recordTaskFailure)));
  }

  async function handleMessage(message) {
    if (message.type === 'ready' || message.type === 'schedule_changed') await syncAll();
    if (message.type === 'tour_delta') await handleDeltaPush(message);
    if (message.type === 'tours_changed') await handleSummaryPush(message);
    if (message.type === 'conflict_notice_created') await refreshConflictNotices();
    if (message.type === 'user_changed') await handleUserChanged();
  }

  const liveSocket = createLiveSocket({
    apiUrl,
    token,
    onMessage: (message) => handleMessage(message).catch(recordTaskFailure),
    // One request distinguishes a lost network from an ended session.
    onDisconnect: () => refreshAccount().catch(recordTaskFailure),
  });

  function pollServer() {
    const { isOnline, hasFailedTask } = syncStatusStore.getState();
    if (!liveSocket.isConnected() || !isOnline || hasFailedTask) syncAll();
    // Sends a queue that was loaded late, after a failed read.
    else flushQueue();
  }

  function pauseSync() {
    clearInterval(pollTimer);
    clearInterval(staleTourTimer);
    liveSocket.closeSocket();
  }

  function resumeSync() {
    pauseSync();
    pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
    staleTourTimer = setInterval(() => refreshStaleTours().catch(recordTaskFailure), STALE_TOUR_INTERVAL_MS);
    liveSocket.openSocket();
    syncAll();
  }

  return { syncAll, pauseSync, resumeSync, setSubscribedTourIds: liveSocket.setSubscribedTourIds };
}
