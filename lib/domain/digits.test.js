import { convertToAsciiDigits } from './digits';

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
