import { coalesceCalls } from './coalesceCalls';

/** Copies the server's conflict notices into the alerts, and deletes dismissed ones on the server. */
export function createConflictNoticeSync({ api, queueStore, refreshTour, recordTaskFailure }) {
  const refreshConflictNotices = coalesceCalls(async () => {
    await queueStore.storeConflictNotices(await api.sync.listConflictNotices());
    await Promise.all(queueStore.getState().dismissedNoticeIds.map(api.sync.deleteConflictNotice));
    // An alert states its guest's current status, also on a tour that is not prefetched.
    const alertTourIds = new Set(queueStore.getState().alerts.map((alert) => alert.tour_id));
    await Promise.all([...alertTourIds].map(refreshTour));
  });

  async function dismissAlerts(alertIds) {
    await queueStore.removeAlerts(alertIds);
    if (queueStore.getState().dismissedNoticeIds.length > 0)
      refreshConflictNotices().catch(recordTaskFailure);
  }

  function dismissResolvedAlerts() {
    const alertIds = queueStore.listResolvedAlerts().map((alert) => alert.id);
    if (alertIds.length > 0) dismissAlerts(alertIds).catch(recordTaskFailure);
  }

  return { refreshConflictNotices, dismissAlerts, dismissResolvedAlerts };
}
