import { createApiClient } from '../api/client';
import { createAccountCommands } from '../commands/accountCommands';
import { createBookingCommands } from '../commands/bookingCommands';
import { createEditorCommands } from '../commands/editorCommands';
import { createExportCommands } from '../commands/exportCommands';
import { createManifestCommands } from '../commands/manifestCommands';
import { createScanCommand } from '../commands/scanCommand';
import { createSeriesCommands } from '../commands/seriesCommands';
import { createStaffCommands } from '../commands/staffCommands';
import { createStatusCommands } from '../commands/statusCommands';
import { createTourCommandRunner } from '../commands/tourCommandRunner';
import { getCurrentDate } from '../domain/timeZone';
import { logError } from '../logging/logger';
import { createConflictNoticeSync } from '../sync/conflictNotices';
import { createQueueSender } from '../sync/queueSender';
import { createSyncScheduler } from '../sync/syncScheduler';
import { createTourFetcher } from '../sync/tourFetcher';
import { createTourPushHandler } from '../sync/tourPushes';
import { createTourRefresher } from '../sync/tourRefresher';
import { createTourSubscriptions } from '../sync/tourSubscriptions';
import { promptForNewPasskey } from './passkeys';
import { loadSessionStores } from './sessionStores';

/**
 * Assembles the stores, sync tasks and commands of one signed-in user. Resolves to `{ session, closeSession }`.
 * Sessions share nothing, so a late response for one user cannot reach the next user's state.
 */
export async function openSession({ apiUrl, token, account, deviceId, storage, getPosition, onSessionEnd }) {
  const stores = await loadSessionStores(storage, account);
  const { accountStore, syncStatusStore, queueStore, tourStore, staffStore, passkeyStore } = stores;
  const api = createApiClient({
    apiUrl,
    token,
    onSessionEnd,
    onReachabilityChange: (reachability) => syncStatusStore.setState(reachability),
  });

  /** The rejection handler of every background task. The next poll repeats the work. */
  function recordTaskFailure(error) {
    logError('backgroundTask', error);
    syncStatusStore.setState({ hasFailedTask: true });
  }

  const getToday = () => getCurrentDate(accountStore.getState().partner.time_zone);
  const { getHighestVersion, refreshTour, refreshOpenedTour, reloadRestoredTour } = createTourFetcher({
    api,
    tourStore,
    queueStore,
    recordTaskFailure,
  });
  const tourRefresher = createTourRefresher({
    api,
    tourStore,
    refreshTour,
    getHighestVersion,
    getToday,
    recordTaskFailure,
  });
  const tourPushHandler = createTourPushHandler({ tourStore, refreshTour, getToday });
  const { flushQueue, flushAllActions, deferAction, stopSending } = createQueueSender({
    api,
    queueStore,
    tourStore,
    sender: { userId: account.user.id, deviceId },
    reloadRestoredTour,
    onStaleTour: (tourId) => refreshTour(tourId).catch(recordTaskFailure),
  });
  const conflictNoticeSync = createConflictNoticeSync({ api, queueStore, refreshTour, recordTaskFailure });
  const unsubscribeFromTours = tourStore.subscribe(conflictNoticeSync.dismissResolvedAlerts);

  const runTourCommand = createTourCommandRunner({ tourStore, refreshTour, recordTaskFailure });
  const { changeGuestStatus, undoStatusChange } = createStatusCommands({
    queueStore,
    tourStore,
    deferAction,
    getPosition,
    recordTaskFailure,
  });
  const scanPayload = createScanCommand({ tourStore, queueStore, accountStore, changeGuestStatus });
  const staffCommands = createStaffCommands({ api, staffStore, recordTaskFailure });
  const accountCommands = createAccountCommands({
    api,
    storage,
    accountStore,
    passkeyStore,
    promptForNewPasskey,
    recordTaskFailure,
  });

  async function handleUserChanged() {
    await accountCommands.refreshAccount();
    if (accountStore.getState().user.role === 'supervisor') await staffCommands.refreshStaff();
  }

  const syncScheduler = createSyncScheduler({
    apiUrl,
    token,
    syncStatusStore,
    flushQueue,
    refreshAccount: accountCommands.refreshAccount,
    refreshConflictNotices: conflictNoticeSync.refreshConflictNotices,
    prefetchTours: tourRefresher.prefetchTours,
    retryFailedWrites: tourStore.retryFailedWrites,
    refreshStaleTours: tourPushHandler.refreshStaleTours,
    handleDeltaPush: tourPushHandler.handleDeltaPush,
    handleSummaryPush: tourPushHandler.handleSummaryPush,
    handleUserChanged,
    recordTaskFailure,
  });
  const { subscribeToTours } = createTourSubscriptions({
    queueStore,
    onChange: syncScheduler.setSubscribedTourIds,
  });

  async function closeSession() {
    syncScheduler.pauseSync();
    stopSending();
    unsubscribeFromTours();
    api.abortRequests();
    await Promise.all([queueStore.closeStore(), tourStore.closeStore()]);
  }

  const session = {
    stores,
    sync: {
      syncAll: syncScheduler.syncAll,
      pauseSync: syncScheduler.pauseSync,
      resumeSync: syncScheduler.resumeSync,
      flushAllActions,
      dismissAlerts: conflictNoticeSync.dismissAlerts,
      refreshTour,
      refreshOpenedTour,
      subscribeToTours,
      refreshDate: tourRefresher.refreshDate,
      refreshDateWithGuests: tourRefresher.refreshDateWithGuests,
      refreshCalendar: tourRefresher.refreshCalendar,
      refreshNextTourDate: tourRefresher.refreshNextTourDate,
    },
    checkIn: { changeGuestStatus, undoStatusChange, scanPayload, getPosition },
    tours: createEditorCommands({ api, accountStore, tourStore, queueStore, refreshTour, runTourCommand }),
    bookings: createBookingCommands({ api, tourStore, refreshTour, runTourCommand, recordTaskFailure }),
    series: createSeriesCommands({
      api,
      accountStore,
      tourStore,
      refreshTour,
      refreshDate: tourRefresher.refreshDate,
      syncAll: syncScheduler.syncAll,
      recordTaskFailure,
    }),
    exports: createExportCommands({ api, flushAllActions }),
    manifests: createManifestCommands({ api, tourStore, flushAllActions, refreshTour, runTourCommand }),
    staff: staffCommands,
    account: accountCommands,
  };
  return { session, closeSession };
}
