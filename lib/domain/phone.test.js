import { formatPhone, hasCountryCode, parsePhoneInput } from './phone';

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
  expect(parsePhoneInput(text)).toBe('+447700900412');
});

it.each(['', '07700 900412', '+44 77', '+999 7700 900412', '+44 7700 900412 ext. 5', 'call +447700900412'])(
  'refuses %j',
  (text) => {
    expect(parsePhoneInput(text)).toBeNull();
  },
);

it.each([
  ['(+44) 7700', true],
  ['0044 7700', true],
  ['07700', false],
])('detects a country code in %j: %s', (text, isDetected) => {
  expect(hasCountryCode(text)).toBe(isDetected);
});

it('formats a stored number in international groups', () => {
  expect(formatPhone('+447700900412')).toBe('+44 7700 900412');
});

it('shows a number with an unknown country code as stored', () => {
  expect(formatPhone('+9991234567')).toBe('+9991234567');
});
