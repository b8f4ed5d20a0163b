import { buildGuest } from '../../tests/support/builders';
import { calculateHeadCountChange } from './lateChanges';

it.each([
  ['no_show', 'checked_in', 3],
  ['checked_in', 'rejected', -3],
  ['no_show', 'rejected', 0],
])(
  'changes the checked-in count for a %s party of 3 recorded as %s by %i',
  (status, to_status, expectedChange) => {
    const guest = buildGuest({ status, party_size: 3 });

    expect(calculateHeadCountChange([{ guest, to_status }])).toBe(expectedChange);
  },
);
