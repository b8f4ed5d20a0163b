import { calculateTotals } from './totals';

/**
 * Returns the snapshot's guests, each with `overrideStatus`: its current status where an override note
 * has changed it, otherwise null. A cached guest that is older than the snapshot is stale, not overridden.
 */
export function listSnapshotGuests({ manifest, guests }) {
  const newerGuests = guests.filter((guest) => guest.version > manifest.version && !guest.isPending);
  const currentStatusById = new Map(newerGuests.map((guest) => [guest.id, guest.status]));

  return manifest.guests.map((guest) => {
    const currentStatus = currentStatusById.get(guest.id) ?? guest.status;
    return { ...guest, overrideStatus: currentStatus === guest.status ? null : currentStatus };
  });
}

/** Returns the number of people checked in after override notes, or null when it equals the snapshot's. */
export function calculateOverriddenHeadCount(tourView) {
  const guests = listSnapshotGuests(tourView).map((guest) => ({
    ...guest,
    status: guest.overrideStatus ?? guest.status,
  }));
  const headCount = calculateTotals(guests).pax_checked_in;
  return headCount === tourView.manifest.totals.pax_checked_in ? null : headCount;
}

export function sortNotesNewestFirst(notes) {
  return [...notes].sort((left, right) => right.version - left.version);
}
