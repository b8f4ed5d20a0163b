import { calculateOverriddenHeadCount, listSnapshotGuests } from './overrides';

const manifest = {
  version: 10,
  totals: { pax_checked_in: 1 },
  guests: [
    { id: 'guest-1', status: 'no_show', party_size: 4 },
    { id: 'guest-2', status: 'checked_in', party_size: 1 },
  ],
};
const overriddenGuest = { id: 'guest-1', status: 'checked_in', version: 11 };

it('lists an override beside the unchanged snapshot status', () => {
  expect(listSnapshotGuests({ manifest, guests: [overriddenGuest] })).toMatchObject([
    { status: 'no_show', overrideStatus: 'checked_in' },
    { status: 'checked_in', overrideStatus: null },
  ]);
});

it.each([
  ['is older than the snapshot', { version: 9 }],
  ['has a pending action', { isPending: true }],
  ['has returned to the snapshot status', { status: 'no_show' }],
])('lists no override for a guest who %s', (_description, guestFields) => {
  const [snapshotGuest] = listSnapshotGuests({ manifest, guests: [{ ...overriddenGuest, ...guestFields }] });

  expect(snapshotGuest.overrideStatus).toBeNull();
});

it('counts the people checked in after overrides', () => {
  expect(calculateOverriddenHeadCount({ manifest, guests: [overriddenGuest] })).toBe(5);
});

it('returns no checked-in count when it equals the snapshot’s', () => {
  expect(calculateOverriddenHeadCount({ manifest, guests: [] })).toBeNull();
});
