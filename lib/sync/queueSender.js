import { buildSyncAlert } from '../domain/alerts';
import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from '../domain/retryDelay';
import { logError } from '../logging/logger';
import { coalesceCalls } from './coalesceCalls';

// Below the server's limit of 500, so that a batch uploads within the timeout on a weak signal.
const BATCH_SIZE = 100;
const INVALID_BATCH_CODES = ['invalid_input', 'payload_too_large'];

/** Replays the queue in order, with one /sync request in flight. */
export function createQueueSender({ api, queueStore, tourStore, deviceId, onStaleTour }) {
  const deferralByActionId = new Map();
  let retryTimer = null;
  let isStopped = false;

  function selectNextBatch() {
    const actions = queueStore.getState().actions.slice(0, BATCH_SIZE);
    const deferredIndex = actions.findIndex((action) => deferralByActionId.has(action.client_event_id));
    return deferredIndex === -1 ? actions : actions.slice(0, deferredIndex);
  }

  async function storeResponse(batch, { results, guests }) {
    const resultsById = new Map(results.map((result) => [result.client_event_id, result]));
    const getResult = (action) => resultsById.get(action.client_event_id);

    // Persist the tour cache before dequeuing, so a crash between the writes only replays idempotent actions.
    for (const tourId of new Set(batch.map((action) => action.payload.tour_id))) {
      const tourResults = batch.filter((action) => action.payload.tour_id === tourId).map(getResult);
      const isStale = !tourStore.getRecord(tourId) || tourResults.some(({ status }) => status !== 'applied');
      await tourStore.storeRows(tourId, {
        guests: guests.filter((guest) => guest.tour_id === tourId),
        events: tourResults.map((result) => result.event).filter(Boolean),
      });
      if (isStale) onStaleTour(tourId);
    }

    const alerts = batch.map((action) => buildSyncAlert(action, getResult(action), deviceId)).filter(Boolean);
    await queueStore.dequeueActions([...resultsById.keys()], alerts);
  }

  async function sendBatch(batch) {
    try {
      await storeResponse(batch, await api.sync.syncActions(batch));
    } catch (error) {
      if (!INVALID_BATCH_CODES.includes(error.code)) throw error;
      logError('sendBatch', error);
      await isolateInvalidAction(batch);
    }
  }

  /** Resends one action at a time and turns the invalid one into an alert, so it cannot block the rest. */
  async function isolateInvalidAction(batch) {
    if (batch.length > 1) {
      for (const action of batch) await sendBatch([action]);
      return;
    }
    const result = { client_event_id: batch[0].client_event_id, status: 'rejected', reason: 'invalid_input' };
    await storeResponse(batch, { results: [result], guests: [] });
  }

  async function scheduleRetry(batch) {
    let retryDelayMs = calculateRetryDelayMs(batch[0].attempts);
    try {
      const clientEventIds = batch.map((action) => action.client_event_id);
      await queueStore.updateActions(clientEventIds, (action) => ({
        ...action,
        attempts: action.attempts + 1,
      }));
    } catch (error) {
      logError('scheduleRetry', error);
      retryDelayMs = MAX_RETRY_DELAY_MS;
    }
    if (!isStopped) retryTimer = setTimeout(flushQueue, retryDelayMs);
  }

  /** Resolves when every sendable action has its result, or when a retry has been scheduled. */
  const flushQueue = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    for (let batch = selectNextBatch(); batch.length > 0 && !isStopped; batch = selectNextBatch()) {
      try {
        await sendBatch(batch);
      } catch (error) {
        logError('flushQueue', error);
        await scheduleRetry(batch);
        return;
      }
    }
  });

  /** Keeps an action, and every later one, unsent until the returned function is called. */
  function deferAction(clientEventId) {
    let resolveDeferral;
    deferralByActionId.set(clientEventId, new Promise((resolve) => (resolveDeferral = resolve)));

    return function releaseAction() {
      deferralByActionId.delete(clientEventId);
      resolveDeferral();
      flushQueue();
    };
  }

  /** Like flushQueue, but first waits for the deferred actions. Resolves to the actions left unsent. */
  async function flushAllActions() {
    await Promise.all(deferralByActionId.values());
    await flushQueue();
    return queueStore.getState().actions;
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { flushQueue, flushAllActions, deferAction, stopSending };
}
