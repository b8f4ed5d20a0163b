import { buildGuest } from '../../../tests/support/builders';
import { previewText } from '../../../tests/support/pastedGuests';
import { describeLineProblem } from '../../text/pastedGuests';

const guest = buildGuest({ full_name: 'José Díaz', booking_ref: 'RSL-1' });

it.each([
  ['Ana Silva, rsl-1', 'already_booked'],
  ['DIAZ Jose', 'already_booked'],
  ['José Díaz, +44 7911 12345', 'already_booked'],
  ['José Díaz, RSL-2', 'ready'],
])('classifies %j beside José Díaz, RSL-1 as %s', (text, expectedStatus) => {
  expect(previewText(text, { guests: [guest] })).toMatchObject([{ status: expectedStatus }]);
});

it.each([
  ['Ana Silva, R-1\n\nMei Chen, r-1', 'Same reference as line 1'],
  ['Ana Silva\nAna Silva', 'Same name as line 1'],
])('refuses the second line of %j', (text, expectedCause) => {
  expect(previewText(text).map(describeLineProblem)).toEqual([null, expectedCause]);
});

it('accepts a repeated name that the user has confirmed', () => {
  const [{ row, fields, values }] = previewText('José Díaz');
  const corrections = new Map([[row.key, { fields, values, isNameRepeatAllowed: true }]]);

  expect(previewText('José Díaz', { guests: [guest], corrections })).toMatchObject([{ status: 'ready' }]);
});

it('accepts a booking that repeats a cancelled line', () => {
  const lines = previewText('Name,Status\nAna Silva,Cancelled\nAna Silva,Confirmed');

  expect(lines.map((line) => line.status)).toEqual(['invalid', 'ready']);
});
