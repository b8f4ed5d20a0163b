import { formatPhone, parsePhoneInput } from './phone';

it.each([
  '+447700900412',
  '+44 7700-900.412',
  '0044 (7700) 900412',
  '+44 (0)7700 900412',
  '+44 07700 900412',
  'tel:+44-7700-900412',
  '\u202A+44\u00A07700\u2011900412\u202C',
  '＋４４ ７７００ ９００４１２',
  '٠٠٤٤٧٧٠٠٩٠٠٤١٢',
])('parses %j to E.164', (text) => {
  expect(parsePhoneInput(text, 'PT')).toEqual({ phone: '+447700900412' });
});

it.each([
  ['912 345 678', 'PT', '+351912345678'],
  ['351912345678', 'PT', '+351912345678'],
  ['07911 123456', 'GB', '+447911123456'],
  ['011 44 7911 123456', 'US', '+447911123456'],
  ['+39 (0)6 6982 1234', 'PT', '+390669821234'],
  ['+351 912 345 678', null, '+351912345678'],
])('reads %j in the region %s as %s', (text, regionCode, phone) => {
  expect(parsePhoneInput(text, regionCode)).toEqual({ phone });
});

it.each([
  ['+44 7911 12345', 'too_short'],
  ['+49 151 2345678', 'too_short'],
  ['+44 77', 'too_short'],
  ['9', 'too_short'],
  ['+44 7911 1234567', 'too_long'],
  ['+31 6 123456789', 'too_long'],
  ['912 345 6789', 'too_long'],
  ['+999 7700 900412', 'unknown_country'],
  ['+44 7700 900412 ext. 5', 'not_a_number'],
  ['call +447700900412', 'not_a_number'],
])('refuses %j as %s', (text, problem) => {
  expect(parsePhoneInput(text, 'PT')).toEqual({ problem });
});

it.each([null, '419'])('requires a country code in the region %s', (regionCode) => {
  expect(parsePhoneInput('912 345 678', regionCode)).toEqual({ problem: 'missing_country' });
});

it('formats a stored number in international groups', () => {
  expect(formatPhone('+447700900412')).toBe('+44 7700 900412');
});

it('shows a number with an unknown country code as stored', () => {
  expect(formatPhone('+9991234567')).toBe('+9991234567');
});
