import { randomUUID } from 'node:crypto';

import { buildGuest, buildTour, TODAY } from '../builders';
import { matchOperation } from './contract';
import { getRow, insertGuest, insertTour, insertUser, listTourGuests } from './database';
import { callRouteHandler } from './router';
import { resolveDeparture } from './routes/tours';
import { applyStatusChange } from './statusChanges';

/** Changes made elsewhere than on the phone under test. They are synchronous, and no fault affects them. */
export function createRemoteChanges(database, { supervisor, secondGuide }) {
  const deviceId = randomUUID();

  /** Calls any route as `user`. Returns the response body, or throws an ApiError. */
  function sendRequestAs(user, method, path, body) {
    return callRouteHandler(database, {
      ...matchOperation(method, path),
      query: {},
      body,
      session: { user, deviceId },
    });
  }

  function addTour(fields) {
    const tourFields = { tour_date: TODAY, departure_time: '09:30', ...fields };
    return insertTour(database, buildTour(resolveDeparture(tourFields, database.partner.time_zone)));
  }

  function changeGuestStatus(guest, toStatus, { user = secondGuide, rejectReason = 'No valid ticket' } = {}) {
    return applyStatusChange(database, { user, deviceId }, getRow(database.guests, guest.id), {
      to_status: toStatus,
      method: 'manual',
      reject_reason: rejectReason,
      base_version: guest.version,
    });
  }

  function closeTour(tour, { user = secondGuide } = {}) {
    const guestIds = listTourGuests(database, tour).map((guest) => guest.id);
    return sendRequestAs(user, 'POST', `/tours/${tour.id}/close`, { no_show_guest_ids: guestIds });
  }

  return {
    sendRequestAs,
    addTour,
    addGuest: (tour, fields) => insertGuest(database, buildGuest({ tour_id: tour.id, ...fields })),
    addUser: (fields) => insertUser(database, fields),
    changeGuestStatus,
    closeTour,
    disableUser: (user) => sendRequestAs(supervisor, 'PATCH', `/staff/${user.id}`, { active: false }),
  };
}
