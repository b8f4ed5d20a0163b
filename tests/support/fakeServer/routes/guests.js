import { calculateTotals } from '../../../../lib/domain/totals';
import { buildGuest } from '../../builders';
import { ApiError } from '../apiError';
import { commitTourChange, getOpenTour, getRow, insertGuest, listTourGuests } from '../database';
import { requireSupervisor } from '../sessions';

/** Returns `guest` with the fields of `body`, unless that breaks a rule of its tour. */
function applyGuestFields(database, guest, body) {
  const changedGuest = { ...guest, ...body, booking_ref: body.booking_ref || guest.booking_ref };
  const tour = getOpenTour(database, changedGuest.tour_id);
  const otherGuests = listTourGuests(database, tour).filter((other) => other.id !== changedGuest.id);

  if (
    otherGuests.some((other) => other.booking_ref.toUpperCase() === changedGuest.booking_ref.toUpperCase())
  ) {
    throw new ApiError('duplicate_booking_ref', 'booking_ref');
  }
  if (calculateTotals([...otherGuests, changedGuest]).pax_expected > tour.capacity) {
    throw new ApiError('capacity_exceeded', 'party_size');
  }
  return changedGuest;
}

export const guestRoutes = {
  'POST /guests': requireSupervisor(
    (database, { body }) =>
      database.guests.find((guest) => guest.id === body.id) ??
      insertGuest(database, applyGuestFields(database, buildGuest(), body)),
  ),

  'PATCH /guests/{guest_id}': requireSupervisor((database, { params, body }) => {
    const guest = getRow(database.guests, params.guest_id);
    Object.assign(guest, applyGuestFields(database, guest, body));
    guest.version = commitTourChange(database, getRow(database.tours, guest.tour_id));
    return guest;
  }),

  'DELETE /guests/{guest_id}': requireSupervisor((database, { params }) => {
    const guest = getRow(database.guests, params.guest_id);
    const tour = getOpenTour(database, guest.tour_id);
    guest.deleted_at = new Date().toISOString();
    guest.version = commitTourChange(database, tour);
  }),
};
