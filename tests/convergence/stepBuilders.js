// Fixed steps for runSteps. Each builder's `guestIndex` defaults to the first guest.
export const GO_ONLINE = { type: 'setNetwork', network: 'online' };
export const DROP_REQUESTS = { type: 'setNetwork', network: 'drops_requests' };
export const DROP_RESPONSES = { type: 'setNetwork', network: 'drops_responses' };
export const RESUME_SYNC = { type: 'resumeSync' };
export const REFRESH_ACCOUNT = { type: 'refreshAccount' };
export const REFRESH_TOUR = { type: 'refreshTour' };
export const EXPIRE_SESSION = { type: 'expireSession' };
export const FLUSH = { type: 'flushQueue' };
export const UNDO = { type: 'undoLastChange' };
export const CLOSE = { type: 'closeTour' };
export const REOPEN = { type: 'reopenTour' };
export const RECORD_LATE_CHANGES = { type: 'resolveLateChanges', resolution: 'record' };

/** The server receives the queue, and the phone stays offline without a result. */
export const FLUSH_WITH_LOST_RESPONSE = [DROP_RESPONSES, FLUSH, DROP_REQUESTS];

export function buildScan(guestIndex = 0) {
  return { type: 'changeStatus', guestIndex, toStatus: 'checked_in', kind: 'scan' };
}

export function buildChange(toStatus, guestIndex = 0) {
  return { type: 'changeStatus', guestIndex, toStatus };
}

export function buildRejection(rejectReason, guestIndex = 0) {
  return { type: 'changeStatus', guestIndex, toStatus: 'rejected', rejectReason };
}
