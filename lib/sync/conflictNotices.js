import { coalesceCalls } from './coalesceCalls';

/** Copies the server's conflict notices into the alerts, and deletes dismissed ones on the server. */
export function createConflictNoticeSync({ api, queueStore, recordTaskFailure }) {
  const refreshConflictNotices = coalesceCalls(async () => {
    await queueStore.storeConflictNotices(await api.sync.listConflictNotices());
    await Promise.all(queueStore.getState().dismissedNoticeIds.map(api.sync.deleteConflictNotice));
  });

  async function dismissAlerts(alertIds) {
    await queueStore.removeAlerts(alertIds);
    if (queueStore.getState().dismissedNoticeIds.length > 0)
      refreshConflictNotices().catch(recordTaskFailure);
  }

  return { refreshConflictNotices, dismissAlerts };
}
