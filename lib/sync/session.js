import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createApiClient } from '../api/client';
import { assertAppError } from '../domain/errors';
import { convertToTimeZone } from '../domain/timeZone';
import { ACCOUNT_KEY } from '../storage/recordKeys';
import { createQueueStore } from '../stores/queueStore';
import { createTourStore } from '../stores/tourStore';
import { coalesceCalls } from './coalesceCalls';
import { createConflictNotices } from './conflictNotices';
import { createEditorCommands } from './editorCommands';
import { createManifestCommands } from './manifestCommands';
import { createQueueSender } from './queueSender';
import { createScanCommand } from './scanCommand';
import { createStaffDirectory } from './staffDirectory';
import { createStatusChanges } from './statusChanges';
import { createSyncScheduler } from './syncScheduler';
import { createTourCommandRunner } from './tourCommandRunner';
import { createTourRefresher } from './tourRefresher';

/**
 * Assembles the API client, stores and sync tasks of one signed-in user, and loads the stored data.
 * Sessions share nothing, so a late response for one user cannot reach the next user's state.
 */
export async function openSession({ apiUrl, token, account, deviceId, storage, getPosition, onSessionEnd }) {
  const accountStore = createStore(() => account);
  // Mounted screens refetch their own data when syncRevision increases.
  const syncStatusStore = createStore(() => ({
    isOnline: true,
    hasFailedTask: false,
    syncRevision: 0,
  }));
  const queueStore = createQueueStore(storage, account.user.id);
  const tourStore = createTourStore(storage);

  const setOnline = (isOnline) => syncStatusStore.setState({ isOnline });
  const api = createApiClient({ apiUrl, token, onSessionEnd, onReachabilityChange: setOnline });

  function getToday() {
    return convertToTimeZone(Date.now(), accountStore.getState().partner.time_zone).date;
  }

  /** Absorbs an expected failure of `task`. The next poll repeats the work. */
  function runInBackground(task) {
    return task.catch((error) => {
      assertAppError(error);
      syncStatusStore.setState({ hasFailedTask: true });
    });
  }

  const refreshAccount = coalesceCalls(async () => {
    const { user, partner } = await api.getAccount();
    const cachedAccount = accountStore.getState();
    if (shallow(user, cachedAccount.user) && shallow(partner, cachedAccount.partner)) return;
    accountStore.setState({ user, partner });
    await storage.writeOptionalRecord(ACCOUNT_KEY, { user, partner });
  });

  const context = { api, queueStore, tourStore, deviceId, getPosition, getToday, runInBackground };
  const tourRefresher = createTourRefresher(context);
  const { refreshTour } = tourRefresher;
  const queueSender = createQueueSender({
    ...context,
    onStaleTour: (tourId) => runInBackground(refreshTour(tourId)),
  });
  const { changeGuestStatus, flushAllActions } = createStatusChanges({ ...context, queueSender });
  const { refreshConflictNotices, dismissAlerts } = createConflictNotices(context);
  const runTourCommand = createTourCommandRunner({ ...context, refreshTour });
  const staffDirectory = createStaffDirectory(context);

  async function handleUserChanged() {
    await refreshAccount();
    if (accountStore.getState().user.role === 'supervisor') await staffDirectory.refreshStaff();
  }

  const syncScheduler = createSyncScheduler({
    apiUrl,
    token,
    syncStatusStore,
    runInBackground,
    tasks: {
      ...tourRefresher,
      flushQueue: queueSender.flushQueue,
      refreshAccount,
      refreshConflictNotices,
      handleUserChanged,
    },
  });

  async function closeSession() {
    syncScheduler.pauseSync();
    queueSender.stopSending();
    api.abortRequests();
    await Promise.all([queueStore.closeStore(), tourStore.closeStore()]);
  }

  await queueStore.loadQueue();
  const pendingTourIds = queueStore.getState().actions.map((action) => action.payload.tour_id);
  await tourStore.loadTourCache(getToday(), pendingTourIds);

  return {
    api,
    accountStore,
    syncStatusStore,
    queueStore,
    tourStore,
    ...tourRefresher,
    ...syncScheduler,
    ...staffDirectory,
    ...createEditorCommands({ ...context, runTourCommand }),
    ...createManifestCommands({ ...context, runTourCommand, flushAllActions }),
    scanPayload: createScanCommand({ ...context, accountStore, changeGuestStatus }),
    changeGuestStatus,
    flushAllActions,
    dismissAlerts,
    refreshAccount,
    getPosition,
    closeSession,
  };
}
