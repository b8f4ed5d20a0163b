import { calculateTotals } from './totals';

/** Returns the tour's late changes in the order of its guests, each with its `guest`. */
export function listLateChangesWithGuests({ guests, lateChanges }) {
  const lateChangeByGuestId = new Map(lateChanges.map((lateChange) => [lateChange.guest_id, lateChange]));
  return guests
    .filter((guest) => lateChangeByGuestId.has(guest.id))
    .map((guest) => ({ ...lateChangeByGuestId.get(guest.id), guest }));
}

/** The number of people that recording `lateChanges` adds to the head count. It can be negative. */
export function calculateHeadCountChange(lateChanges) {
  const currentGuests = lateChanges.map(({ guest }) => guest);
  const recordedGuests = lateChanges.map(({ guest, to_status }) => ({ ...guest, status: to_status }));
  return calculateTotals(recordedGuests).pax_checked_in - calculateTotals(currentGuests).pax_checked_in;
}
