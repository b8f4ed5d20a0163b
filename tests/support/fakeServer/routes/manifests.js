import { randomUUID } from 'node:crypto';

import {
  commitChange,
  deleteRow,
  findRow,
  getRow,
  insertRow,
  insertStatusEvent,
  listLateChanges,
  listTourGuests,
} from '../database';

function closeTour(database, { session, params }) {
  const tour = getRow(database.tours, params.tour_id);
  const guests = listTourGuests(database, tour.id);
  for (const guest of guests.filter(({ status }) => status === 'booked')) {
    insertStatusEvent(database, session, guest, { to_status: 'no_show', method: 'close' });
  }

  const closeFields = { closed_at: new Date().toISOString(), closed_by: session.user.id };
  const manifest =
    database.manifests.find(({ tour_id }) => tour_id === tour.id) ??
    insertRow(database.manifests, { id: randomUUID(), tour_id: tour.id });
  Object.assign(tour, closeFields, { status: 'closed' });
  Object.assign(manifest, closeFields, {
    closed_by_name: session.user.display_name,
    totals: tour.totals,
    guests: guests.map(({ id, full_name, status, party_size }) => ({
      id,
      name: full_name,
      status,
      party_size,
    })),
  });
  return commitChange(database, tour.id, manifest);
}

function reopenTour(database, { params }) {
  const tour = getRow(database.tours, params.tour_id);
  Object.assign(tour, { status: 'open', closed_at: null, closed_by: null });
  return commitChange(database, tour.id, tour);
}

function insertNote(database, { session, params, body }) {
  const guest = findRow(database.guests, body.guest_id);
  const event = body.new_status
    ? insertStatusEvent(database, session, guest, { to_status: body.new_status, method: 'override' })
    : null;
  const note = insertRow(database.notes, {
    id: body.id,
    manifest_id: params.manifest_id,
    guest_id: guest?.id ?? null,
    guest_name: guest?.full_name ?? null,
    from_status: event?.from_status ?? null,
    new_status: event?.to_status ?? null,
    text: body.text,
    actor_id: session.user.id,
    actor_name: session.user.display_name,
    at: new Date().toISOString(),
  });
  return commitChange(database, getRow(database.manifests, params.manifest_id).tour_id, note);
}

function resolveLateChanges(database, { session, params, body }) {
  for (const { id, guest_id, to_status } of listLateChanges(database, params.tour_id)) {
    if ([...body.record_ids, ...body.discard_ids].includes(id)) deleteRow(database.lateChanges, id);
    if (body.record_ids.includes(id)) {
      insertStatusEvent(database, session, getRow(database.guests, guest_id), {
        to_status,
        method: 'override',
      });
    }
  }
  return commitChange(database, params.tour_id, getRow(database.tours, params.tour_id));
}

export const manifestRoutes = {
  'GET /tours/{tour_id}/devices': () => [],
  'POST /tours/{tour_id}/late-changes/resolve': resolveLateChanges,
  'POST /tours/{tour_id}/close': closeTour,
  'POST /tours/{tour_id}/reopen': reopenTour,
  'POST /manifests/{manifest_id}/notes': (database, request) =>
    findRow(database.notes, request.body.id) ?? insertNote(database, request),
};
