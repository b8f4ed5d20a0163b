import { randomUUID } from 'node:crypto';

import { ApiError } from '../apiError';
import { commitTourChange, getOpenTour, getRow, listTourGuests } from '../database';
import { requireSupervisor } from '../sessions';
import { applyStatusChange } from '../statusChanges';

const MAX_REJECT_REASON_LENGTH = 200;

function getClosedTour(database, tourId) {
  const tour = getRow(database.tours, tourId);
  if (tour.status !== 'closed') throw new ApiError('tour_not_closed');
  return tour;
}

/** A later close of the same tour replaces the snapshot and keeps the manifest's id. */
function writeManifest(database, tour, user) {
  const previousManifest = database.manifests.find((manifest) => manifest.tour_id === tour.id);
  const manifest = {
    id: previousManifest?.id ?? randomUUID(),
    tour_id: tour.id,
    closed_at: tour.closed_at,
    closed_by: user.id,
    closed_by_name: user.display_name,
    totals: tour.totals,
    guests: listTourGuests(database, tour).map(({ id, full_name, status, party_size }) => ({
      id,
      name: full_name,
      status,
      party_size,
    })),
    version: commitTourChange(database, tour),
  };
  database.manifests = [...database.manifests.filter((other) => other !== previousManifest), manifest];
  return manifest;
}

function overrideGuestStatus(database, session, guest, { new_status, text, base_version, lat, lng }) {
  if (guest.status === new_status) throw new ApiError('status_unchanged', 'new_status');
  return applyStatusChange(database, session, guest, {
    to_status: new_status,
    method: 'override',
    reject_reason: text.slice(0, MAX_REJECT_REASON_LENGTH),
    base_version,
    lat,
    lng,
  });
}

export const manifestRoutes = {
  'POST /tours/{tour_id}/close': (database, { session, params, body: { no_show_guest_ids, lat, lng } }) => {
    const tour = getOpenTour(database, params.tour_id);
    const bookedGuests = listTourGuests(database, tour).filter((guest) => guest.status === 'booked');
    if (bookedGuests.some((guest) => !no_show_guest_ids.includes(guest.id)))
      throw new ApiError('guest_list_changed');

    for (const guest of bookedGuests) {
      applyStatusChange(database, session, guest, { to_status: 'no_show', method: 'close', lat, lng });
    }
    Object.assign(tour, {
      status: 'closed',
      closed_at: new Date().toISOString(),
      closed_by: session.user.id,
    });
    return writeManifest(database, tour, session.user);
  },

  'POST /tours/{tour_id}/reopen': requireSupervisor((database, { params }) => {
    const tour = getClosedTour(database, params.tour_id);
    Object.assign(tour, { status: 'open', closed_at: null, closed_by: null });
    commitTourChange(database, tour);
    return tour;
  }),

  'POST /manifests/{manifest_id}/notes': (database, { session, params, body }) => {
    const storedNote = database.notes.find((note) => note.id === body.id);
    if (storedNote) return storedNote;

    const tour = getClosedTour(database, getRow(database.manifests, params.manifest_id).tour_id);
    const guest = body.guest_id ? getRow(database.guests, body.guest_id) : null;
    const event = body.new_status ? overrideGuestStatus(database, session, guest, body) : null;
    const note = {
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
      version: commitTourChange(database, tour),
    };
    database.notes.push(note);
    return note;
  },
};
