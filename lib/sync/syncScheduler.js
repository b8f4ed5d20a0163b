import { createLiveSocket } from './liveSocket';

const POLL_INTERVAL_MS = 30_000;

/** Decides when to sync: on start, on socket messages, on reconnect, and by polling while anything fails. */
export function createSyncScheduler({ apiUrl, token, syncStatusStore, tasks, runInBackground }) {
  let pollTimer = null;

  /** Never rejects on an expected failure; `syncStatusStore` holds the outcome. */
  async function syncAll() {
    syncStatusStore.setState(({ syncRevision }) => ({
      hasFailedTask: false,
      syncRevision: syncRevision + 1,
    }));
    await Promise.all(
      [tasks.flushQueue(), tasks.refreshAccount(), tasks.refreshConflictNotices(), tasks.prefetchTours()].map(
        runInBackground,
      ),
    );
  }

  async function handleMessage(message) {
    if (message.type === 'ready') await syncAll();
    if (message.type === 'tour_changed') await tasks.handleTourChanged(message);
    if (message.type === 'conflict_notice_created') await tasks.refreshConflictNotices();
    if (message.type === 'user_changed') await tasks.handleUserChanged();
  }

  const liveSocket = createLiveSocket({
    apiUrl,
    token,
    onMessage: (message) => runInBackground(handleMessage(message)),
    // One request tells a lost network from an ended session.
    onDisconnect: () => runInBackground(tasks.refreshAccount()),
  });

  function pollServer() {
    const { isOnline, hasFailedTask } = syncStatusStore.getState();
    if (!liveSocket.isConnected() || !isOnline || hasFailedTask) syncAll();
    // Sends a queue that was loaded late, after a failed read.
    else tasks.flushQueue();
  }

  function pauseSync() {
    clearInterval(pollTimer);
    liveSocket.closeSocket();
  }

  function resumeSync() {
    pauseSync();
    pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
    liveSocket.openSocket();
    syncAll();
  }

  return { syncAll, pauseSync, resumeSync };
}
