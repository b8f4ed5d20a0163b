import { randomUUID } from 'expo-crypto';

import { AppError } from '../domain/errors';
import { applyPendingActions, buildPendingAction } from '../domain/pendingActions';
import { isTransitionAllowed } from '../domain/transitions';

/** Turns scans and manual changes into pending actions. */
export function createStatusCommands({ queueStore, tourStore, deferAction, getPosition, recordTaskFailure }) {
  function getChangeableGuest({ tourId, guestId }, pendingActions) {
    const record = tourStore.getRecord(tourId);
    const cachedGuest = record?.guests.find((guest) => guest.id === guestId);
    if (!cachedGuest) throw new AppError('not_found', `guest_id=${guestId} is not in the tour cache`);
    if (record.tour.status === 'closed') throw new AppError('tour_closed', `tour_id=${tourId} is closed`);
    return applyPendingActions([cachedGuest], pendingActions)[0];
  }

  function buildAction(clientEventId, change, pendingActions) {
    const guest = getChangeableGuest(change, pendingActions);
    if (guest.status === change.toStatus) return null;
    if (change.fromStatus && guest.status !== change.fromStatus) {
      throw new AppError('invalid_transition', `status is ${guest.status}, expected ${change.fromStatus}`);
    }
    if (!isTransitionAllowed(guest.status, change.toStatus)) {
      throw new AppError('invalid_transition', `status ${guest.status} cannot change to ${change.toStatus}`);
    }
    const createdAt = new Date().toISOString();
    return buildPendingAction({ clientEventId, createdAt, guest, change, pendingActions });
  }

  async function attachPosition(clientEventId) {
    const isQueued = queueStore.getState().actions.some((action) => action.client_event_id === clientEventId);
    const position = isQueued ? await getPosition() : null;
    if (!position) return;
    await queueStore.updateActions([clientEventId], (action) => ({
      ...action,
      payload: { ...action.payload, ...position },
    }));
  }

  /**
   * Stores `change`, which is `{ tourId, guestId, kind, toStatus, rejectReason?, fromStatus? }`, and sends it
   * later. With `fromStatus`, it refuses the change when the guest has another status.
   * Resolves to the stored action, or to null when the guest already has `toStatus`, as after a double tap.
   */
  async function changeGuestStatus(change) {
    const clientEventId = randomUUID();
    // Deferred before it is stored, so that a flush in progress cannot send it without its position.
    const releaseAction = deferAction(clientEventId);
    try {
      return await queueStore.enqueueAction((actions) => buildAction(clientEventId, change, actions));
    } finally {
      // Not awaited, because the screen never waits for a position.
      attachPosition(clientEventId).catch(recordTaskFailure).finally(releaseAction);
    }
  }

  return { changeGuestStatus };
}
