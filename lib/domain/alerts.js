function summarizeEvent({ actor_name, to_status, at }) {
  return { actor_name, to_status, at };
}

function getAlertReason(action, result, deviceId) {
  if (result.status === 'rejected') return result.reason;

  const isDuplicateCheckIn = result.status === 'duplicate' && action.payload.to_status === 'checked_in';
  return isDuplicateCheckIn && result.event?.device_id !== deviceId ? 'duplicate_check_in' : null;
}

/** Returns the alert for the sync result of `action`, or null when its sender need not be told. */
export function buildSyncAlert(action, result, deviceId) {
  const reason = getAlertReason(action, result, deviceId);
  if (!reason) return null;
  return {
    id: action.client_event_id,
    reason,
    tour_id: action.payload.tour_id,
    guest_id: action.payload.guest_id,
    guest_name: action.guest_name,
    to_status: action.payload.to_status,
    reject_reason: action.payload.reject_reason ?? null,
    created_at: action.created_at,
    winning_event: result.event ? summarizeEvent(result.event) : null,
  };
}

export function buildConflictAlert(conflictNotice) {
  return {
    id: conflictNotice.id,
    reason: 'overwritten',
    tour_id: conflictNotice.tour_id,
    guest_id: conflictNotice.guest_id,
    guest_name: conflictNotice.guest_name,
    to_status: conflictNotice.overwritten_status,
    reject_reason: null,
    created_at: conflictNotice.at,
    winning_event: summarizeEvent(conflictNotice),
  };
}

export function isConflictAlert(alert) {
  return alert.reason === 'overwritten';
}
