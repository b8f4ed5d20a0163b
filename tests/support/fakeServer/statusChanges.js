import { randomUUID } from 'node:crypto';

import { buildStatusEvent } from '../builders';
import { commitTourChange, getRow } from './database';

export function findLatestEvent(database, guestId) {
  return database.events.findLast((event) => event.guest_id === guestId) ?? null;
}

function insertConflictNotice(database, guest, recipientId, winningEvent) {
  database.conflictNotices.push({
    id: randomUUID(),
    recipientId,
    tour_id: guest.tour_id,
    guest_id: guest.id,
    guest_name: guest.full_name,
    overwritten_status: winningEvent.from_status,
    to_status: winningEvent.to_status,
    actor_name: winningEvent.actor_name,
    at: winningEvent.at,
  });
  database.publishMessage({ type: 'conflict_notice_created' });
}

/** Changes the guest and returns the new status event. `change` has the fields of a sync action's payload. */
export function applyStatusChange(database, session, guest, change) {
  const now = new Date().toISOString();
  const previousEvent = findLatestEvent(database, guest.id);
  const event = buildStatusEvent({
    guest_id: guest.id,
    from_status: guest.status,
    to_status: change.to_status,
    method: change.method,
    actor_id: session.user.id,
    actor_name: session.user.display_name,
    device_id: session.deviceId,
    at: change.at ?? now,
    received_at: now,
    reject_reason: change.to_status === 'rejected' ? change.reject_reason : null,
    lat: change.lat ?? null,
    lng: change.lng ?? null,
    client_event_id: change.client_event_id ?? randomUUID(),
  });
  database.events.push(event);

  guest.status = event.to_status;
  guest.reject_reason = event.reject_reason;
  guest.checked_in_at = event.to_status === 'checked_in' ? event.at : null;
  guest.version = commitTourChange(database, getRow(database.tours, guest.tour_id));
  event.version = guest.version;

  if (previousEvent?.version > change.base_version && previousEvent.device_id !== session.deviceId) {
    insertConflictNotice(database, guest, previousEvent.actor_id, event);
  }
  return event;
}
