import { convertToTimeZone } from '../../../../lib/domain/timeZone';
import { buildTour } from '../../builders';
import { ApiError } from '../apiError';
import { commitTourChange, deleteRow, getOpenTour, getRow, insertTour } from '../database';
import { requireSupervisor } from '../sessions';

/** Replaces `departure_time`, a time in the partner's zone, with the instant `departure_at`. */
export function resolveDeparture({ departure_time, ...fields }, timeZone) {
  const wallClockMs = Date.parse(`${fields.tour_date}T${departure_time}Z`);
  const { date, time } = convertToTimeZone(wallClockMs, timeZone);
  const offsetMs = Date.parse(`${date}T${time}Z`) - wallClockMs;
  return { ...fields, departure_at: new Date(wallClockMs - offsetMs).toISOString() };
}

function listToursOnDate(database, date) {
  return database.tours
    .filter((tour) => tour.tour_date === date)
    .sort((left, right) => left.departure_at.localeCompare(right.departure_at));
}

export const tourRoutes = {
  'GET /tours': (database, { query }) => listToursOnDate(database, query.date),

  'GET /tours/calendar': (database, { query }) =>
    [...new Set(database.tours.map((tour) => tour.tour_date))]
      .filter((date) => date >= query.start_date && date <= query.end_date)
      .sort()
      .map((date) => ({ tour_date: date, tour_count: listToursOnDate(database, date).length })),

  'GET /tours/{tour_id}/guests': (database, { params, query }) => {
    const tour = getRow(database.tours, params.tour_id);
    const guests = database.guests.filter((guest) => guest.tour_id === tour.id);
    const guestIds = new Set(guests.map((guest) => guest.id));
    const manifest = database.manifests.find((candidate) => candidate.tour_id === tour.id);
    const isNewer = (row) => row.version > (query.since_version ?? 0);
    return {
      tour,
      guests: guests.filter((guest) => isNewer(guest) && !guest.deleted_at),
      deleted_guest_ids: guests
        .filter((guest) => isNewer(guest) && guest.deleted_at)
        .map((guest) => guest.id),
      events: database.events.filter((event) => isNewer(event) && guestIds.has(event.guest_id)),
      manifest: manifest && isNewer(manifest) ? manifest : null,
      notes: database.notes.filter((note) => isNewer(note) && note.manifest_id === manifest?.id),
    };
  },

  'POST /tours': requireSupervisor(
    (database, { body }) =>
      database.tours.find((tour) => tour.id === body.id) ??
      insertTour(
        database,
        buildTour({ meeting_point: null, ...resolveDeparture(body, database.partner.time_zone) }),
      ),
  ),

  'PATCH /tours/{tour_id}': requireSupervisor((database, { params, body }) => {
    const tour = getOpenTour(database, params.tour_id);
    if (body.capacity < tour.totals.pax_expected) throw new ApiError('capacity_exceeded', 'capacity');
    const timeZone = database.partner.time_zone;
    const { date, time } = convertToTimeZone(tour.departure_at, timeZone);
    Object.assign(tour, resolveDeparture({ tour_date: date, departure_time: time, ...body }, timeZone));
    commitTourChange(database, tour);
    return tour;
  }),

  'DELETE /tours/{tour_id}': requireSupervisor((database, { params }) => {
    const tour = getOpenTour(database, params.tour_id);
    if (tour.totals.checked_in > 0) throw new ApiError('tour_has_checked_in_guests');
    deleteRow(database.tours, tour.id);
    commitTourChange(database, tour);
  }),
};
