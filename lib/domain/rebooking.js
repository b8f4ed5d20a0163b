import { countFreeSeats } from './totals';

/** Returns `{ guest, tour }` for the cached booking whose previous pass had `qrToken`, or null. */
export function findRebooking({ recordsByTourId }, qrToken) {
  if (!qrToken) return null;
  for (const { tour, guests } of recordsByTourId.values()) {
    const guest = guests.find((row) => row.previous_qr_token === qrToken && row.qr_token !== qrToken);
    if (guest) return { guest, tour };
  }
  return null;
}

/** Returns the reason why `guest` cannot move to `tour`, or null. */
export function findMoveRefusal(guest, tour) {
  if (tour.id === guest.tour_id) return 'same_tour';
  if (tour.status === 'closed') return 'tour_closed';
  return countFreeSeats(tour) < guest.party_size ? 'capacity_exceeded' : null;
}
