import { coalesceCalls } from './coalesceCalls';

/** Copies the server's conflict notices into the alerts, and deletes dismissed ones on the server. */
export function createConflictNotices({ api, queueStore, runInBackground }) {
  const refreshConflictNotices = coalesceCalls(async () => {
    await queueStore.storeConflictNotices(await api.listConflictNotices());
    await Promise.all(queueStore.getState().dismissedNoticeIds.map(api.deleteConflictNotice));
  });

  async function dismissAlerts(alertIds) {
    await queueStore.removeAlerts(alertIds);
    if (queueStore.getState().dismissedNoticeIds.length > 0) runInBackground(refreshConflictNotices());
  }

  return { refreshConflictNotices, dismissAlerts };
}
