import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  buildConflictAlert,
  isAlertResolved,
  isAlertSuperseded,
  isConflictAlert,
  mergeAlerts,
} from '../domain/alerts';
import { AppError } from '../domain/errors';
import { getQueueKey } from '../storage/recordKeys';
import { QUEUE_SCHEMA } from '../storage/recordSchemas';

/** The id of a removed conflict notice is remembered until the server has deleted the notice. */
function retainAlerts({ alerts, dismissedNoticeIds }, keptAlerts) {
  const removedNotices = alerts.filter((alert) => isConflictAlert(alert) && !keptAlerts.includes(alert));
  return {
    alerts: keptAlerts,
    dismissedNoticeIds: [...dismissedNoticeIds, ...removedNotices.map((alert) => alert.id)],
  };
}

/**
 * One user's pending actions and alerts. Every change reaches storage before it reaches the state.
 * `findGuest(tourId, guestId)` returns a cached guest.
 */
export function createQueueStore({ storage, account, findGuest }) {
  const userId = account.user.id;
  const owner = { display_name: account.user.display_name, partner_code: account.partner.code };
  const queueKey = getQueueKey(userId);
  const store = createStore(() => ({ owner, actions: [], alerts: [], dismissedNoticeIds: [] }));
  const mutex = new Mutex();
  let isLoaded = false;
  let hasReadFailed = false;
  let isClosed = false;

  function reportCorruptQueue(cause) {
    storage.reportError(new AppError('queue_corrupt', `queue of user_id=${userId} is unreadable`, { cause }));
  }

  async function readQueue() {
    try {
      const queue = await storage.readRecord(queueKey, QUEUE_SCHEMA);
      // iOS drops the key of a value that it has failed to read.
      if (!queue && hasReadFailed) reportCorruptQueue();
      store.setState(queue ?? {});
    } catch (error) {
      hasReadFailed = true;
      if (error.code !== 'record_corrupt') throw error;
      await storage.archiveRecord(queueKey);
      reportCorruptQueue(error);
    }
    isLoaded = true;
  }

  function updateQueue(getChanges, onStored) {
    return mutex.runExclusive(async () => {
      if (isClosed) throw new AppError('session_expired', `queue of user_id=${userId} is closed`);
      // After a failed read the stored queue is unknown, and a write would replace it.
      if (!isLoaded) await readQueue();

      const queue = store.getState();
      // An unchanged value keeps its identity, so that its subscribers do not render again.
      const changedEntries = Object.entries(getChanges(queue)).filter(
        ([key, value]) => !shallow(value, queue[key]),
      );
      if (changedEntries.length === 0) return;

      const changes = Object.fromEntries(changedEntries);
      await storage.writeRecord(queueKey, { ...queue, ...changes });
      store.setState(changes);
      onStored?.();
    });
  }

  /** Also updates a stored owner that is missing or has been renamed. */
  function loadQueue() {
    return updateQueue(() => ({ owner })).catch(storage.reportError);
  }

  /**
   * `buildAction(pendingActions)` runs under the queue's lock and may return null to enqueue nothing.
   * `onStored(action)` runs synchronously after the state change, so React renders both updates together.
   */
  async function enqueueAction(buildAction, onStored) {
    let action = null;
    await updateQueue(
      ({ actions }) => {
        action = buildAction(actions);
        return action ? { actions: [...actions, action] } : {};
      },
      () => onStored?.(action),
    );
    return action;
  }

  function updateActions(clientEventIds, updateAction) {
    return updateQueue(({ actions }) => ({
      actions: actions.map((action) =>
        clientEventIds.includes(action.client_event_id) ? updateAction(action) : action,
      ),
    }));
  }

  function isResolved(alert) {
    return isAlertResolved(alert, findGuest(alert.tour_id, alert.guest_id));
  }

  function addAlerts({ alerts, dismissedNoticeIds }, newAlerts) {
    const keptAlerts = mergeAlerts(
      alerts,
      newAlerts.filter((alert) => !isResolved(alert)),
    );
    return retainAlerts({ alerts: [...alerts, ...newAlerts], dismissedNoticeIds }, keptAlerts);
  }

  /** One write removes the actions and adds their alerts, so a rejection is never lost in between. */
  function dequeueActions(clientEventIds, newAlerts) {
    return updateQueue(({ actions, alerts, dismissedNoticeIds }) => {
      const processedActions = actions.filter((action) => clientEventIds.includes(action.client_event_id));
      const isCurrent = (alert) => !isAlertSuperseded(alert, processedActions);
      return {
        actions: actions.filter((action) => !processedActions.includes(action)),
        ...addAlerts({ alerts: alerts.filter(isCurrent), dismissedNoticeIds }, newAlerts.filter(isCurrent)),
      };
    });
  }

  function storeConflictNotices(notices) {
    return updateQueue(({ alerts, dismissedNoticeIds }) => {
      const knownIds = new Set([...alerts.map((alert) => alert.id), ...dismissedNoticeIds]);
      const newAlerts = notices.filter((notice) => !knownIds.has(notice.id)).map(buildConflictAlert);
      const undeletedIds = dismissedNoticeIds.filter((id) => notices.some((notice) => notice.id === id));
      return addAlerts({ alerts, dismissedNoticeIds: undeletedIds }, newAlerts);
    });
  }

  function updateAlerts(updateAlert) {
    return updateQueue(({ alerts }) => ({ alerts: alerts.map(updateAlert) }));
  }

  function removeAlerts(alertIds) {
    return updateQueue((queue) => {
      const keptAlerts = queue.alerts.filter((alert) => !alertIds.includes(alert.id));
      return retainAlerts(queue, keptAlerts);
    });
  }

  function listResolvedAlerts() {
    return store.getState().alerts.filter(isResolved);
  }

  /** Completes the writes already requested and refuses later ones. */
  function closeStore() {
    return mutex.runExclusive(() => {
      isClosed = true;
    });
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    loadQueue,
    enqueueAction,
    updateActions,
    dequeueActions,
    storeConflictNotices,
    updateAlerts,
    removeAlerts,
    listResolvedAlerts,
    closeStore,
  };
}
