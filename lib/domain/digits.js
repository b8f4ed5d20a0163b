const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Unicode encodes each script's digits as ten consecutive code points, from 0 to 9. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let zeroCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint -= 1;
  return (codePoint - zeroCodePoint) % 10;
}

/** Arabic, Persian and Indic keyboards type digits of their own, which Unicode normalization keeps. */
export function convertToAsciiDigits(text) {
  return text.replace(NON_ASCII_DIGIT_PATTERN, getDigitValue);
}

/** Separates the thousands of an integer with commas, because the app's text is English in every region. */
export function formatNumber(integer) {
  return String(integer).replace(THOUSANDS_BOUNDARY_PATTERN, ',');
}
