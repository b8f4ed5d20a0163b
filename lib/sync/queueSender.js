import { buildSyncAlert } from '../domain/alerts';
import { calculateRetryDelayMs, MAX_RETRY_DELAY_MS } from '../domain/retryDelay';
import { groupIntoSequences, selectSyncBatch } from '../domain/syncBatch';
import { hasDivergedFrom } from '../domain/tourRecord';
import { logError } from '../logging/logger';
import { coalesceCalls } from './coalesceCalls';

const INVALID_BATCH_CODES = ['invalid_input', 'payload_too_large'];

/** Replays the queue in order, with one /sync request in flight. `sender` is `{ userId, deviceId }`. */
export function createQueueSender({ api, queueStore, tourStore, sender, reloadRestoredTour, onStaleTour }) {
  const deferralByActionId = new Map();
  let retryTimer = null;
  let isStopped = false;

  function selectNextBatch() {
    return selectSyncBatch(queueStore.getState().actions, (action) =>
      deferralByActionId.has(action.client_event_id),
    );
  }

  async function storeResponse(batch, { results, guests, deleted_guest_ids }) {
    const resultsById = new Map(results.map((result) => [result.client_event_id, result]));
    const getResult = (action) => resultsById.get(action.client_event_id);

    // Persist the tour cache before dequeuing, so a crash between the writes only replays idempotent actions.
    for (const tourId of new Set(batch.map((action) => action.payload.tour_id))) {
      const tourActions = batch.filter((action) => action.payload.tour_id === tourId);
      const tourResults = tourActions.map(getResult);
      const events = tourResults.map((result) => result.event).filter(Boolean);
      const record = tourStore.getRecord(tourId);
      if (record && hasDivergedFrom(record, events)) await reloadRestoredTour(tourId);
      const isStale = !record || tourResults.some(({ status }) => status !== 'applied');
      await tourStore.storeRows(tourId, {
        guests: guests.filter((guest) => guest.tour_id === tourId),
        deleted_guest_ids: deleted_guest_ids.filter((id) =>
          tourActions.some(({ payload }) => payload.guest_id === id),
        ),
        events,
      });
      if (isStale) onStaleTour(tourId);
    }

    const guestsById = new Map(guests.map((guest) => [guest.id, guest]));
    const alerts = batch
      .map((action) =>
        buildSyncAlert({
          action,
          result: getResult(action),
          guest: guestsById.get(action.payload.guest_id),
          tour: tourStore.getRecord(action.payload.tour_id)?.tour,
          sender,
        }),
      )
      .filter(Boolean);
    await queueStore.dequeueActions([...resultsById.keys()], alerts);
  }

  async function sendBatch(batch) {
    try {
      await storeResponse(batch, await api.sync.syncActions(batch));
    } catch (error) {
      if (!INVALID_BATCH_CODES.includes(error.code)) throw error;
      logError('sendBatch', error);
      await isolateInvalidSequence(batch);
    }
  }

  /** Resends one guest's sequence at a time and turns the invalid one into an alert, so it blocks no other. */
  async function isolateInvalidSequence(batch) {
    const sequences = groupIntoSequences(batch);
    if (sequences.length > 1) {
      for (const sequence of sequences) await sendBatch(sequence);
      return;
    }
    const results = batch.map(({ client_event_id }) => ({
      client_event_id,
      status: 'rejected',
      reason: 'invalid_input',
    }));
    await storeResponse(batch, { results, guests: [], deleted_guest_ids: [] });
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
      // In a later task, so that the changed row's frame does not wait for the request's setup.
      setTimeout(flushQueue);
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
