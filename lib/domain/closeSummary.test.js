import { buildGuest } from '../../tests/support/builders';
import { isSameCloseSummary, listGuestChanges } from './closeSummary';

const ana = buildGuest({ party_size: 2 });
const jose = buildGuest({ party_size: 2, status: 'checked_in' });

it('ignores an edit that changes no count', () => {
  expect(isSameCloseSummary([ana, jose], [jose, { ...ana, full_name: 'Zoe' }])).toBe(true);
});

it.each([
  ['a changed status', [ana, { ...jose, status: 'rejected' }]],
  ['a changed party size', [ana, { ...jose, party_size: 7 }]],
  [
    'another booked guest under equal counts',
    [
      { ...ana, status: 'checked_in' },
      { ...jose, status: 'booked' },
    ],
  ],
])('detects %s', (_description, guests) => {
  expect(isSameCloseSummary([ana, jose], guests)).toBe(false);
});

it.each([
  ['added', [ana, jose]],
  ['deleted', []],
  ['status', [{ ...ana, status: 'rejected' }]],
  ['party_size', [{ ...ana, party_size: 7 }]],
])('lists a change of the kind %s', (kind, guests) => {
  expect(listGuestChanges([ana], guests)).toMatchObject([{ kind }]);
});
