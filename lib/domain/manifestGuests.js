import { listSnapshotGuests } from './overrides';
import { sortGuestsByName } from './search';

/**
 * Returns the snapshot's guests in the order of Tour overview. The snapshot has no `booking_ref`, so it comes
 * from the cached guest, and is empty until that guest is cached.
 */
export function listManifestGuests({ manifest, guests, lateChanges }) {
  const lateChangeByGuestId = new Map(lateChanges.map((lateChange) => [lateChange.guest_id, lateChange]));
  const bookingRefById = new Map(guests.map((guest) => [guest.id, guest.booking_ref]));
  const manifestGuests = listSnapshotGuests({ manifest, guests }).map(({ name, ...guest }) => ({
    ...guest,
    tour_id: manifest.tour_id,
    full_name: name,
    booking_ref: bookingRefById.get(guest.id) ?? '',
    lateChange: lateChangeByGuestId.get(guest.id) ?? null,
  }));
  return sortGuestsByName(manifestGuests);
}
