/** Returns the tour's late changes in the order of its guests, each with its `guest`. */
export function listLateChangesWithGuests({ guests, lateChanges }) {
  const lateChangeByGuestId = new Map(lateChanges.map((lateChange) => [lateChange.guest_id, lateChange]));
  return guests
    .filter((guest) => lateChangeByGuestId.has(guest.id))
    .map((guest) => ({ ...lateChangeByGuestId.get(guest.id), guest }));
}

function countPeople(lateChanges) {
  return lateChanges.reduce((sum, { guest }) => sum + guest.party_size, 0);
}

/** The numbers of people that recording `lateChanges` adds to the head count and removes from it. */
export function calculateHeadCountChange(lateChanges) {
  const statusChanges = lateChanges.filter(({ guest, to_status }) => guest.status !== to_status);
  return {
    addedCount: countPeople(statusChanges.filter(({ to_status }) => to_status === 'checked_in')),
    removedCount: countPeople(statusChanges.filter(({ guest }) => guest.status === 'checked_in')),
  };
}
