import { buildGuest } from '../../tests/support/builders';
import { calculateHeadCountChange } from './lateChanges';

it.each([
  ['no_show', 'checked_in', { addedCount: 3, removedCount: 0 }],
  ['checked_in', 'rejected', { addedCount: 0, removedCount: 3 }],
  ['no_show', 'rejected', { addedCount: 0, removedCount: 0 }],
])('changes the head count for a %s party of 3 recorded as %s by %j', (status, to_status, expectedChange) => {
  const guest = buildGuest({ status, party_size: 3 });

  expect(calculateHeadCountChange([{ guest, to_status }])).toEqual(expectedChange);
});
