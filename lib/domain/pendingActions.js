export const UNDO_TIMEOUT_MS = 10_000;

/** Builds the queue entry for a status change. The guest's fields outside `payload` are kept for alerts. */
export function buildPendingAction({ clientEventId, createdAt, guest, change, pendingActions }) {
  const { kind, toStatus, rejectReason, baseVersion = guest.version } = change;
  const oldestAction = pendingActions.find((action) => action.payload.guest_id === guest.id);
  return {
    client_event_id: clientEventId,
    kind,
    created_at: createdAt,
    attempts: 0,
    guest_name: guest.full_name,
    party_size: guest.party_size,
    qr_token: guest.qr_token,
    payload: {
      tour_id: guest.tour_id,
      guest_id: guest.id,
      to_status: toStatus,
      base_version: oldestAction?.payload.base_version ?? baseVersion,
      ...(toStatus === 'rejected' && { reject_reason: rejectReason }),
      ...(kind === 'scan' && { qr_token: guest.qr_token }),
    },
  };
}

const overlayByGuest = new WeakMap();

function applyAction(guest, action) {
  if (overlayByGuest.get(guest)?.clientEventId !== action.client_event_id) {
    const pendingGuest = {
      ...guest,
      status: action.payload.to_status,
      reject_reason: action.payload.reject_reason ?? null,
      checked_in_at: action.payload.to_status === 'checked_in' ? action.created_at : null,
      isPending: true,
    };
    overlayByGuest.set(guest, { clientEventId: action.client_event_id, pendingGuest });
  }
  return overlayByGuest.get(guest).pendingGuest;
}

/**
 * Overlays each guest with its last pending action. The same guest and action give the same object, so that an
 * unchanged guest's row and search index are reused.
 */
export function applyPendingActions(guests, pendingActions) {
  if (pendingActions.length === 0) return guests;

  const lastActionByGuestId = new Map(pendingActions.map((action) => [action.payload.guest_id, action]));
  return guests.map((guest) => {
    const action = lastActionByGuestId.get(guest.id);
    return action ? applyAction(guest, action) : guest;
  });
}

/** Returns a guest's status events and pending actions, newest first, with each client_event_id once. */
export function buildGuestHistory({ events, pendingActions }, guestId, actorName) {
  const guestEvents = events
    .filter((event) => event.guest_id === guestId)
    .sort((left, right) => left.version - right.version);
  const syncedEventIds = new Set(guestEvents.map((event) => event.client_event_id));
  const pendingEvents = pendingActions
    .filter((action) => action.payload.guest_id === guestId && !syncedEventIds.has(action.client_event_id))
    .map((action) => ({
      client_event_id: action.client_event_id,
      to_status: action.payload.to_status,
      reject_reason: action.payload.reject_reason ?? null,
      lat: action.payload.lat ?? null,
      lng: action.payload.lng ?? null,
      method: action.kind,
      actor_name: actorName,
      at: action.created_at,
      isPending: true,
    }));
  return [...guestEvents, ...pendingEvents].reverse();
}

/** Whether `action`, pending or synced, is still its guest's latest change. Only then can it be undone. */
export function isLatestChange(tourView, action) {
  const [latestChange] = buildGuestHistory(tourView, action.payload.guest_id);
  return latestChange?.client_event_id === action.client_event_id;
}
