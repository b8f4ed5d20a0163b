// Alerts whose change took effect. Each reports a fact that the guest's status does not show.
const WARNING_REASONS = ['duplicate_check_in', 'duplicate_rejection', 'replaced_event', 'party_size_changed'];

function summarizeEvent({ actor_name, to_status, reject_reason, at }) {
  return { actor_name, to_status, reject_reason, at };
}

function selectDuplicateReason({ payload }, event, sender) {
  const isOwnEvent = event?.device_id === sender.deviceId && event.actor_id === sender.userId;
  // A user who sets back a known check-in and repeats it has not admitted a second party.
  const isSeenEvent = event?.version <= payload.base_version;
  if (payload.to_status === 'checked_in' && !isOwnEvent && !isSeenEvent) return 'duplicate_check_in';
  if (payload.to_status === 'rejected' && payload.reject_reason !== event?.reject_reason) {
    return 'duplicate_rejection';
  }
  return null;
}

function findPartySizeChange(action, result, guest) {
  const isCheckedIn =
    result.status === 'applied' && action.payload.to_status === 'checked_in' && guest.status === 'checked_in';
  if (!isCheckedIn || action.party_size === null || action.party_size === guest.party_size) return null;
  return { from: action.party_size, to: guest.party_size };
}

function selectAlertReason({ action, result, guest, sender }) {
  if (result.status === 'rejected') return result.reason;
  // A replay returns the stored result, although the guest has been deleted since.
  if (!guest) return null;
  if (result.status === 'duplicate') return selectDuplicateReason(action, result.event, sender);
  if (['checked_in', 'rejected'].includes(result.replaced_event?.to_status)) return 'replaced_event';
  return findPartySizeChange(action, result, guest) && 'party_size_changed';
}

/**
 * Returns the alert for the sync result of `action`, or null when its sender need not be told.
 * `guest` is the response's row and `tour` the cached tour. Either is undefined when it is unknown.
 */
export function buildSyncAlert({ action, result, guest, tour, sender }) {
  const reason = selectAlertReason({ action, result, guest, sender });
  if (!reason) return null;

  const { payload } = action;
  const otherEvent = result.status === 'applied' ? result.replaced_event : result.event;
  return {
    id: action.client_event_id,
    reason,
    tour_id: payload.tour_id,
    tour_name: tour?.name ?? null,
    guest_id: payload.guest_id,
    guest_name: action.guest_name,
    qr_token: action.qr_token,
    guest_status: guest?.status ?? null,
    // A replay returns the stored result with the current guest, whose version can be later.
    version: result.event?.version ?? guest?.version ?? null,
    to_status: payload.to_status,
    reject_reason: payload.reject_reason ?? null,
    created_at: action.created_at,
    other_event: otherEvent ? summarizeEvent(otherEvent) : null,
    closed_by_name: result.closed_by_name ?? null,
    party_size_change: findPartySizeChange(action, result, guest),
  };
}

export function buildConflictAlert(conflictNotice) {
  return {
    id: conflictNotice.id,
    reason: 'overwritten',
    tour_id: conflictNotice.tour_id,
    tour_name: conflictNotice.tour_name,
    guest_id: conflictNotice.guest_id,
    guest_name: conflictNotice.guest_name,
    qr_token: null,
    guest_status: conflictNotice.to_status,
    version: conflictNotice.version,
    to_status: conflictNotice.overwritten_status,
    reject_reason: null,
    created_at: conflictNotice.at,
    other_event: summarizeEvent(conflictNotice),
    closed_by_name: null,
    party_size_change: null,
  };
}

export function isConflictAlert(alert) {
  return alert.reason === 'overwritten';
}

export function isWarningAlert(alert) {
  return WARNING_REASONS.includes(alert.reason);
}

/**
 * Whether `alert` reports the refusal of a change that a later one of `processedActions` has followed.
 * The user no longer intends that status, and the later action's result has its own alert if it needs one.
 */
export function isAlertSuperseded(alert, processedActions) {
  if (isWarningAlert(alert) || isConflictAlert(alert)) return false;
  const lastAction = processedActions.findLast((action) => action.payload.guest_id === alert.guest_id);
  return lastAction !== undefined && lastAction.client_event_id !== alert.id;
}

function isOlderAlert(alert, otherAlert) {
  // A notice is created with its event, so it precedes the result of any action decided against that event.
  if (alert.version === otherAlert.version) return isConflictAlert(alert);
  return alert.version !== null && alert.version < otherAlert.version;
}

/** Adds `newAlerts` in order, and keeps only the newest alert of each of their guests. */
export function mergeAlerts(alerts, newAlerts) {
  let mergedAlerts = alerts;
  for (const newAlert of newAlerts) {
    const guestAlerts = mergedAlerts.filter((alert) => alert.guest_id === newAlert.guest_id);
    if (guestAlerts.some((alert) => isOlderAlert(newAlert, alert))) continue;
    mergedAlerts = [...mergedAlerts.filter((alert) => !guestAlerts.includes(alert)), newAlert];
  }
  return mergedAlerts;
}

/** Lowers a version that a restore of the server has lost. `delta` is a whole tour from that server. */
export function rebaseAlert(alert, delta) {
  if (alert.tour_id !== delta.tour.id) return alert;
  const { version } = delta.guests.find((guest) => guest.id === alert.guest_id) ?? delta.tour;
  return alert.version > version ? { ...alert, version } : alert;
}

function getStatusAfterClose(status) {
  return status === 'booked' ? 'no_show' : status;
}

/** Whether the cached `guest` has reached the alert's version and has the status that the user chose. */
export function isAlertResolved(alert, guest) {
  if (isWarningAlert(alert) || alert.version === null || !guest || guest.version < alert.version) {
    return false;
  }
  const hasChosenStatus =
    guest.status === alert.to_status ||
    (alert.reason === 'tour_closed' && guest.status === getStatusAfterClose(alert.to_status));
  const hasOtherReason = alert.reject_reason !== null && alert.reject_reason !== guest.reject_reason;
  return hasChosenStatus && !hasOtherReason;
}

/** Returns the current status of the alert's guest, or null when the guest is deleted or not in `tourView`. */
export function getCurrentStatus(alert, tourView) {
  const guest = tourView?.guests.find(({ id }) => id === alert.guest_id);
  if (!guest) return null;
  // A conflict notice can arrive before the delta that contains its event.
  return guest.version < alert.version && !guest.isPending ? alert.guest_status : guest.status;
}

/** Whether the change that `alert` reports as too late is offered. A colleague's can have replaced it. */
export function hasLateChange(alert, tourView) {
  const lateChange = tourView?.lateChanges.find(({ guest_id }) => guest_id === alert.guest_id);
  return alert.reason === 'tour_closed' && lateChange?.to_status === getStatusAfterClose(alert.to_status);
}
