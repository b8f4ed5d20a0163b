import { randomUUID } from 'node:crypto';

import { calculateTotals } from '../../../lib/domain/totals';
import { buildStaffUser, buildStatusEvent } from '../builders';
import { ApiError } from './apiError';

/** The rows of one partner. `publishMessage` sends a message to the open WebSockets. */
export function createDatabase(partner, publishMessage) {
  return {
    partner,
    publishMessage,
    users: [],
    sessions: [],
    passkeys: [],
    tours: [],
    guests: [],
    events: [],
    manifests: [],
    notes: [],
    lateChanges: [],
    conflictNotices: [],
    syncResults: [],
    seriesDeletions: new Map(),
  };
}

export function findRow(rows, id) {
  return rows.find((row) => row.id === id && !row.deleted_at);
}

export function getRow(rows, id) {
  const row = findRow(rows, id);
  if (!row) throw new ApiError('not_found');
  return row;
}

export function insertRow(rows, row) {
  rows.push(row);
  return row;
}

export function deleteRow(rows, id) {
  rows.splice(rows.indexOf(getRow(rows, id)), 1);
}

export function insertUser(database, fields) {
  const user = buildStaffUser({
    partner_id: database.partner.id,
    is_activated: true,
    invitation: null,
    ...fields,
  });
  return insertRow(database.users, user);
}

/** Returns the body of a sign-in response. */
export function insertSession(database, user, deviceId = randomUUID()) {
  const session = insertRow(database.sessions, { id: randomUUID(), user, deviceId });
  return { token: session.id, user, partner: database.partner };
}

export function listTourGuests(database, tourId) {
  return database.guests.filter((guest) => guest.tour_id === tourId && !guest.deleted_at);
}

export function listLateChanges(database, tourId) {
  return database.lateChanges.filter(({ guest_id }) => findRow(database.guests, guest_id).tour_id === tourId);
}

/** Increments the version of the tour `tourId`, and assigns it to `changedRow`, which it returns. */
export function commitChange(database, tourId, changedRow, { isStatusEvent = false } = {}) {
  const tour = getRow(database.tours, tourId);
  const version = tour.version + 1;
  Object.assign(tour, {
    version,
    bookings_version: isStatusEvent ? tour.bookings_version : version,
    totals: calculateTotals(listTourGuests(database, tourId)),
    late_change_count: listLateChanges(database, tourId).length,
  });
  database.publishMessage({ type: 'tour_changed', tour_id: tourId });
  return Object.assign(changedRow, { version });
}

/** Changes the status of `guest` and returns the new event. `eventFields` has `to_status` and `method`. */
export function insertStatusEvent(database, { user, deviceId }, guest, eventFields) {
  const now = new Date().toISOString();
  const event = buildStatusEvent({
    guest_id: guest.id,
    from_status: guest.status,
    actor_id: user.id,
    actor_name: user.display_name,
    device_id: deviceId,
    at: now,
    received_at: now,
    ...eventFields,
  });
  guest.status = event.to_status;
  guest.reject_reason = event.reject_reason;
  guest.checked_in_at = event.to_status === 'checked_in' ? event.at : null;
  event.version = commitChange(database, guest.tour_id, guest, { isStatusEvent: true }).version;
  return insertRow(database.events, event);
}
