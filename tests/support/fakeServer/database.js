import { randomUUID } from 'node:crypto';

import { calculateTotals } from '../../../lib/domain/totals';
import { buildStaffUser } from '../builders';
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
    conflictNotices: [],
    syncResults: [],
  };
}

export function getRow(rows, id) {
  const row = rows.find((candidate) => candidate.id === id && !candidate.deleted_at);
  if (!row) throw new ApiError('not_found');
  return row;
}

export function deleteRow(rows, id) {
  rows.splice(rows.indexOf(getRow(rows, id)), 1);
}

export function insertUser(database, fields) {
  const user = buildStaffUser({
    partner_id: database.partner.id,
    password: randomUUID(),
    invitation: null,
    ...fields,
  });
  database.users.push(user);
  return user;
}

export function listTourGuests(database, tour) {
  return database.guests.filter((guest) => guest.tour_id === tour.id && !guest.deleted_at);
}

/** Call it after each change to `tour` or to a row in it. Returns the version for the changed row. */
export function commitTourChange(database, tour) {
  tour.version += 1;
  tour.totals = calculateTotals(listTourGuests(database, tour));
  database.publishMessage({
    type: 'tour_changed',
    tour_id: tour.id,
    tour_date: tour.tour_date,
    version: tour.version,
  });
  return tour.version;
}

export function insertTour(database, tour) {
  database.tours.push(tour);
  commitTourChange(database, tour);
  return tour;
}

export function insertGuest(database, guest) {
  database.guests.push(guest);
  guest.version = commitTourChange(database, getRow(database.tours, guest.tour_id));
  return guest;
}

export function getOpenTour(database, tourId) {
  const tour = getRow(database.tours, tourId);
  if (tour.status === 'closed') throw new ApiError('tour_closed');
  return tour;
}
