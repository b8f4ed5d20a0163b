import { buildGuest, buildTour, WORKBOOK_BYTES } from '../../builders';
import { ApiError } from '../apiError';
import { commitChange, deleteRow, findRow, getRow, insertRow, listLateChanges } from '../database';

/** Stores `departure_time` as UTC, which is the offset of the default partner in winter. */
function updateTour(database, tour, { departure_time = tour.departure_at.slice(11, 16), ...changes }) {
  Object.assign(tour, changes);
  tour.departure_at = `${tour.tour_date}T${departure_time}:00.000Z`;
  return commitChange(database, tour.id, tour);
}

export function insertTour(database, fields = {}) {
  return updateTour(database, insertRow(database.tours, buildTour()), fields);
}

function updateGuest(database, guest, changes) {
  Object.assign(guest, changes);
  guest.booking_ref ??= buildGuest().booking_ref;
  return commitChange(database, guest.tour_id, guest);
}

export function insertGuest(database, fields) {
  return updateGuest(database, insertRow(database.guests, buildGuest(fields)), {});
}

function deleteGuest(database, guestId) {
  updateGuest(database, getRow(database.guests, guestId), { deleted_at: new Date().toISOString() });
}

function moveGuest(database, guestId, identity) {
  const { full_name, phone, party_size, booking_ref, remark, qr_token } = getRow(database.guests, guestId);
  deleteGuest(database, guestId);
  return insertGuest(database, {
    full_name,
    phone,
    party_size,
    booking_ref,
    remark,
    previous_qr_token: qr_token,
    ...identity,
  });
}

function listToursOnDate(database, date) {
  return database.tours.filter((tour) => tour.tour_date === date);
}

function listTourDates(database, { query }) {
  return [...new Set(database.tours.map((tour) => tour.tour_date))]
    .filter((date) => date >= query.start_date && date <= query.end_date)
    .map((date) => ({ tour_date: date, tour_count: listToursOnDate(database, date).length }));
}

export function getTourDelta(database, { params, query }) {
  const isChanged = (row) => row.version > (query.since_version ?? 0);
  const guests = database.guests.filter((guest) => guest.tour_id === params.tour_id && isChanged(guest));
  const manifest = database.manifests.find(({ tour_id }) => tour_id === params.tour_id);
  return {
    tour: getRow(database.tours, params.tour_id),
    guests: guests.filter((guest) => !guest.deleted_at),
    deleted_guest_ids: guests.filter((guest) => guest.deleted_at).map((guest) => guest.id),
    events: database.events.filter((event) => isChanged(event) && findRow(guests, event.guest_id)),
    manifest: manifest && isChanged(manifest) ? manifest : null,
    notes: database.notes.filter((note) => isChanged(note) && note.manifest_id === manifest?.id),
    late_changes: listLateChanges(database, params.tour_id),
  };
}

function insertSeries(database, { body: { series_id, tours } }) {
  const storedTour = findRow(database.tours, tours[0].id);
  if (storedTour && storedTour.series_id !== series_id) throw new ApiError('id_conflict');
  const silentDatabase = { ...database, publishMessage: () => {} };
  if (!storedTour) tours.forEach((tour) => insertTour(silentDatabase, { ...tour, series_id }));
  database.publishMessage({ type: 'schedule_changed' });
  return database.tours.filter((tour) => tour.series_id === series_id);
}

/** Keeps no tour. A repeated request gets the first response. */
function deleteSeries(database, { params: { tour_id } }) {
  if (!database.seriesDeletions.has(tour_id)) {
    const { series_id, tour_date } = getRow(database.tours, tour_id);
    const isLater = (tour) => series_id && tour.series_id === series_id && tour.tour_date > tour_date;
    const tours = database.tours.filter((tour) => tour.id === tour_id || isLater(tour));
    tours.forEach((tour) => deleteRow(database.tours, tour.id));
    database.seriesDeletions.set(tour_id, { deleted_count: tours.length, kept_count: 0 });
    database.publishMessage({ type: 'schedule_changed' });
  }
  return database.seriesDeletions.get(tour_id);
}

export const tourRoutes = {
  'GET /tours': (database, { query }) => listToursOnDate(database, query.date),
  'GET /tours/calendar': listTourDates,
  'GET /tours/{tour_id}/guests': getTourDelta,

  'POST /tours': (database, { body }) => findRow(database.tours, body.id) ?? insertTour(database, body),
  'PATCH /tours/{tour_id}': (database, { params, body }) =>
    updateTour(database, getRow(database.tours, params.tour_id), body),
  'DELETE /tours/{tour_id}': (database, { params }) => {
    commitChange(database, params.tour_id, {});
    deleteRow(database.tours, params.tour_id);
  },

  'POST /tours/batch': insertSeries,
  'DELETE /tours/{tour_id}/series': deleteSeries,
  'GET /exports/guests': () => WORKBOOK_BYTES,

  'POST /guests': (database, { body }) => findRow(database.guests, body.id) ?? insertGuest(database, body),
  'PATCH /guests/{guest_id}': (database, { params, body }) =>
    updateGuest(database, getRow(database.guests, params.guest_id), body),
  'DELETE /guests/{guest_id}': (database, { params }) => deleteGuest(database, params.guest_id),
  'POST /guests/batch': (database, { body: { tour_id, guests } }) =>
    guests.map((row) => findRow(database.guests, row.id) ?? insertGuest(database, { tour_id, ...row })),
  'POST /guests/{guest_id}/move': (database, { params, body }) =>
    findRow(database.guests, body.id) ?? moveGuest(database, params.guest_id, body),
  'POST /guests/{guest_id}/pass': (database, { params, body: { qr_token } }) => {
    const guest = getRow(database.guests, params.guest_id);
    if (guest.qr_token === qr_token) return guest;
    return updateGuest(database, guest, { qr_token, previous_qr_token: guest.qr_token });
  },
};
