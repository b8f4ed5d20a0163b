import { randomUUID } from 'expo-crypto';

import { AppError } from '../domain/errors';
import { applyPendingActions, buildPendingAction, isLatestChange } from '../domain/pendingActions';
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

  function requireLatestChange(action, pendingActions) {
    const { events } = tourStore.getRecord(action.payload.tour_id);
    if (!isLatestChange({ events, pendingActions }, action)) {
      throw new AppError(
        'invalid_transition',
        `client_event_id=${action.client_event_id} is not the guest's latest change`,
      );
    }
  }

  function buildAction(clientEventId, change, pendingActions) {
    const guest = getChangeableGuest(change, pendingActions);
    if (guest.status === change.toStatus) return null;
    if (change.revertedAction) requireLatestChange(change.revertedAction, pendingActions);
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
   * Stores `change`, which is `{ tourId, guestId, kind, toStatus, rejectReason?, baseVersion? }`, and sends it
   * later. `baseVersion` is the guest's version when the user's sheet or dialog opened.
   * Resolves to the stored action, or to null when the guest already has `toStatus`, as after a double tap.
   * For `onStored`, see `enqueueAction`.
   */
  async function changeGuestStatus(change, { onStored } = {}) {
    const clientEventId = randomUUID();
    // Deferred before it is stored, so that a flush in progress cannot send it without its position.
    const releaseAction = deferAction(clientEventId);
    try {
      return await queueStore.enqueueAction(
        (actions) => buildAction(clientEventId, change, actions),
        onStored,
      );
    } finally {
      // Not awaited, because the screen never waits for a position.
      attachPosition(clientEventId).catch(recordTaskFailure).finally(releaseAction);
    }
  }

  /** Reverts `action`, unless another change has followed it. `previousGuest` is the guest before `action`. */
  function undoStatusChange(action, previousGuest) {
    return changeGuestStatus({
      tourId: previousGuest.tour_id,
      guestId: previousGuest.id,
      kind: 'manual',
      toStatus: previousGuest.status,
      rejectReason: previousGuest.reject_reason,
      baseVersion: action.payload.base_version,
      revertedAction: action,
    });
  }

  return { changeGuestStatus, undoStatusChange };
}
