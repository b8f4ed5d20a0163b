import { calculateTotals } from './totals';

function serializeCloseSummary(guests) {
  const bookedGuestIds = guests.filter((guest) => guest.status === 'booked').map((guest) => guest.id);
  return JSON.stringify([calculateTotals(guests), bookedGuestIds.sort()]);
}

/** Whether both lists have the counts and the booked guests that Close manifest shows for the other. */
export function isSameCloseSummary(confirmedGuests, guests) {
  return serializeCloseSummary(confirmedGuests) === serializeCloseSummary(guests);
}

/** Returns `{ kind, guest }` per difference. `kind` is 'added', 'status', 'party_size' or 'deleted'. */
export function listGuestChanges(previousGuests, guests) {
  const previousGuestsById = new Map(previousGuests.map((guest) => [guest.id, guest]));
  const guestIds = new Set(guests.map((guest) => guest.id));

  function selectChangeKind(guest) {
    const previousGuest = previousGuestsById.get(guest.id);
    if (!previousGuest) return 'added';
    if (previousGuest.status !== guest.status) return 'status';
    return previousGuest.party_size === guest.party_size ? null : 'party_size';
  }

  return [
    ...guests.map((guest) => ({ kind: selectChangeKind(guest), guest })).filter(({ kind }) => kind),
    ...previousGuests.filter(({ id }) => !guestIds.has(id)).map((guest) => ({ kind: 'deleted', guest })),
  ];
}
