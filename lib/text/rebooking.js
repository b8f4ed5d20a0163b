import { countFreeSeats } from '../domain/totals';
import { formatSeatsLeft } from './counts';

export const MOVE_ERROR_MESSAGES = {
  capacity_exceeded: 'That tour no longer has enough seats. Choose another.',
  duplicate_booking_ref:
    'That tour already has a booking with this reference. If it is another guest’s, edit one of the references first.',
  guest_checked_in:
    'This guest is checked in. If they aren’t aboard, set them back to booked, then move them.',
  not_found: 'That tour has been deleted, or a colleague has already moved or deleted this booking.',
  tour_closed: 'One of the two tours has been closed. Reopen it, or choose another tour.',
};

/** `refusal` is a result of findMoveRefusal. */
export function describeMoveTarget(tour, refusal) {
  if (refusal === 'same_tour') return 'The booking is on this tour';
  if (refusal === 'tour_closed') return 'The manifest is closed';
  const freeSeatCount = countFreeSeats(tour);
  return refusal && freeSeatCount > 0
    ? `Only ${formatSeatsLeft(freeSeatCount)}`
    : formatSeatsLeft(freeSeatCount);
}
