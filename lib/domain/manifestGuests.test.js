import { listManifestGuests } from './manifestGuests';

function buildManifest(names) {
  return { version: 10, guests: names.map((name, index) => ({ id: `guest-${index}`, name })) };
}

it('sorts the snapshot by name, ignoring case and accents', () => {
  const manifest = buildManifest(['Zoe Hart', 'de Vries', 'Álvaro Pinto']);

  const manifestGuests = listManifestGuests({ lateChanges: [], manifest, guests: [] });

  expect(manifestGuests.map((guest) => guest.full_name)).toEqual(['Álvaro Pinto', 'de Vries', 'Zoe Hart']);
});

it('takes the booking reference from the cached guest', () => {
  const guests = [{ id: 'guest-0', booking_ref: 'R2HD8N', version: 2 }];

  const [manifestGuest] = listManifestGuests({
    lateChanges: [],
    manifest: buildManifest(['Zoe Hart']),
    guests,
  });

  expect(manifestGuest.booking_ref).toBe('R2HD8N');
});

it('returns an empty booking reference for a guest who is not cached', () => {
  const [manifestGuest] = listManifestGuests({
    lateChanges: [],
    manifest: buildManifest(['Zoe Hart']),
    guests: [],
  });

  expect(manifestGuest.booking_ref).toBe('');
});
