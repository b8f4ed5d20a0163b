import * as fc from 'fast-check';

import { previewText, readBookings } from '../../../tests/support/pastedGuests';
import { describeLineProblem } from '../../text/pastedGuests';

it('parses a line by the rules of the guest form', () => {
  expect(readBookings('00123\t Ana\u00A0 Silva\t2\t912 345 678\tWheelchair')).toEqual([
    {
      full_name: 'Ana Silva',
      party_size: 2,
      phone: '+351912345678',
      booking_ref: '00123',
      remark: 'Wheelchair',
    },
  ]);
});

it.each([
  ['Ana Silva', 1],
  ['Ana Silva, 2 pax', 2],
  ['Ana Silva, 2 adults + 1 child', 3],
  ['Ana Silva, 2 adults, 1 child', 3],
  ['Ana Silva - 2 adultos e 2 crianças', 4],
  ['[09/01/2027, 08:12:33] Inês: Ana Silva, 2', 2],
  ['1/9/27, 8:12 AM - Inês: Ana Silva x2', 2],
  ['Ana Silva x2', 2],
  ['2x Ana Silva', 2],
  ['Ana Silva (2)', 2],
  ['Name,Pax\nAna Silva,', 1],
  ['Name,Pax\nAna Silva,2.0', 2],
  ['Name,Adults,Children\nAna Silva,2,1', 3],
  ['Name,Adults,Children\nAna Silva,2,-', 2],
  ['Surname,First name\nSilva,Ana', 1],
])('reads %j as a party of %i', (text, expectedSize) => {
  expect(readBookings(text)).toMatchObject([{ full_name: 'Ana Silva', party_size: expectedSize }]);
});

it('reads a spreadsheet’s text markers and placeholders', () => {
  expect(readBookings('Name\tPhone\tRef\tNotes\nAna\t\'+351912345678\t="007"\tN/A')).toMatchObject([
    { phone: '+351912345678', booking_ref: '007', remark: null },
  ]);
});

it('restores the plus sign of a foreign number', () => {
  expect(readBookings('Ana Silva\t12025550123')).toMatchObject([{ phone: '+12025550123' }]);
});

it.each([
  ['Name,Status\nAna Silva,Cancelled', 'booking_cancelled'],
  ['Name,Status\nAna Silva,Cancelled by customer', 'booking_cancelled'],
  ['Name,Cancelled?\nAna Silva,Yes', 'booking_cancelled'],
  ['Ana Silva (cancelled)', 'booking_cancelled'],
  ['Ana Silva ❌', 'full_name_suspicious'],
  ['John & Mary Smith', 'party_size_missing'],
  ['The Patel family', 'party_size_missing'],
  ['Jan Kowalski, 2 osoby', 'party_size_missing'],
  ['Ana Silva, Mei Chen, Rui Reis', 'several_names'],
])('does not add %j, and reports %s', (text, expectedProblem) => {
  expect(readBookings(text)).toEqual([expectedProblem]);
});

it('finds the phone and the remark of typed lines that omit values', () => {
  const text = 'Ana Silva, 2, 912 345 678\nMei Chen, 3, Vegan\nRui Reis, 913 345 678';

  expect(readBookings(text)).toMatchObject([
    { party_size: 2, phone: '+351912345678', remark: null },
    { party_size: 3, phone: null, remark: 'Vegan' },
    { party_size: 1, phone: '+351913345678', remark: null },
  ]);
});

it.each([
  ['Vegan', '3', { party_size: 3, remark: null }],
  ['2 adults, Vegan', '2 adults, 1 child', { party_size: 3, remark: null }],
  ['2, Vegan', '3, 1 child', { party_size: 3, remark: '1 child' }],
  ['ana@example.com, 2', '4', { party_size: 4 }],
  ['RSL-1, 2', '4', { party_size: 4, booking_ref: null }],
  ['RSL-1, 2', '912345678, 4', { phone: '+351912345678', booking_ref: null }],
  ['912345678, 2', 'RSL-9, 4', { phone: null, booking_ref: 'RSL-9' }],
])('reads, below lines with %j, the values %j by their kind', (otherValues, values, expectedValues) => {
  const text = `Ana Silva, ${otherValues}\nMei Chen, ${otherValues}\nRui Reis, ${values}`;

  expect(readBookings(text)[2]).toMatchObject(expectedValues);
});

it('keeps a numeric reference that is also a valid phone number', () => {
  const text = 'Ana Silva,100045821\nMei Chen,400045822\nRui Reis,912345678';

  expect(readBookings(text)[2]).toMatchObject({ booking_ref: '912345678', phone: null });
});

it('applies the role that the user chose to a cell of another kind', () => {
  const [line] = previewText('Ana Silva, 12', { roles: ['full_name', 'remark'] });

  expect(line.values).toMatchObject({ party_size: 1, remark: '12' });
});

it('accepts the name of a group that has a party size', () => {
  expect(readBookings('John & Mary Smith, 2')).toMatchObject([{ party_size: 2 }]);
});

it('keeps a last remark that contains the delimiter', () => {
  expect(readBookings('Name,Notes\nAna,Vegan, no nuts')).toMatchObject([{ remark: 'Vegan, no nuts' }]);
});

it.each([
  [',2,,', 'full_name_missing'],
  [`${'A'.repeat(81)},2,,`, 'full_name_too_long'],
  ['Ana Silva +1,,,', 'full_name_suspicious'],
  ['Ana,two,,', 'party_size_invalid'],
  ['Ana,n/a,,', 'party_size_invalid'],
  ['Ana,51,,', 'party_size_invalid'],
  ['Ana,2,+44 7911 12345,', 'phone_too_short'],
  ['Ana,2,3.51912E+11,', 'phone_not_a_number'],
  ['Ana,2,,1.23457E+11', 'booking_ref_rounded'],
  ['Ana,2,,R-1,Vegan', 'too_many_cells'],
  ['"Ana,2,,', 'quote_unclosed'],
])('refuses %j with %s', (line, expectedProblem) => {
  const [, problem] = readBookings(`Name,Pax,Phone,Ref\nMei,1,,\n${line}`);

  expect(problem).toBe(expectedProblem);
});

it.each(['Name,Pax\nAna Silva,a few', 'Ana Silva,2E+00', 'Ana Silva,two', 'Ana Silva,2-3'])(
  'refuses %j, whose whole party size column is unreadable',
  (text) => {
    expect(readBookings(text)).toEqual(['party_size_invalid']);
  },
);

it('shows a reason for every line of any text that it does not add', () => {
  const tokens = [
    'Ana',
    'Name',
    'Pax',
    '2',
    '912345678',
    'R-1',
    '"',
    '“',
    '”',
    ',',
    ';',
    '\t',
    '\n',
    ' ',
    '-',
    '+',
  ];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...tokens), { size: 'medium' }), (parts) =>
      previewText(parts.join('')).every((line) => line.status === 'ready' || describeLineProblem(line)),
    ),
  );
});
