import { convertToAsciiDigits, formatNumber } from './digits';

it.each([
  ['Arabic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['Devanagari', '०१२३४५६७८९'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Thai', '๐๑๒๓๔๕๖๗๘๙'],
  ['full-width', '０１２３４５６７８９'],
  ['mathematical', '𝟘𝟙𝟚𝟛𝟜𝟝𝟞𝟟𝟠𝟡'],
])('converts %s digits', (_script, digits) => {
  expect(convertToAsciiDigits(digits)).toBe('0123456789');
});

it('keeps every other character', () => {
  expect(convertToAsciiDigits('BK-42 محمد Ⅳ')).toBe('BK-42 محمد Ⅳ');
});

it.each([
  [999, '999'],
  [1089, '1,089'],
  [1234567, '1,234,567'],
])('formats %i as %s', (integer, expectedText) => {
  expect(formatNumber(integer)).toBe(expectedText);
});
