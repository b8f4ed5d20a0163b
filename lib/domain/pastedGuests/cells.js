import { isValidPhoneNumber } from 'libphonenumber-js/max';

import { convertToAsciiDigits } from '../digits';
import { parsePhoneInput } from '../phone';

/** An earlier kind has the stricter rule, so it refuses a cell of a later kind instead of misreading it. */
export const CELL_KINDS = ['party_size', 'phone', 'booking_ref', 'text', 'unused'];

const DASH_PATTERN = /^\p{Pd}+$/u;
const PLACEHOLDER_PATTERN = /^(?:\p{Pd}+|n\/?a|none|null)$/iu;
// A spreadsheet keeps a leading zero or plus sign in a cell that is written as '007 or ="007".
const TEXT_MARKER_PATTERN = /^'([+\d].*)$|^="(.*)"$/;
const ZERO_FRACTION_PATTERN = /^(\d+)[.,]00?$/;

const AGE_GROUP =
  '(?:adult(?:s|[eo]s?|i)?|erwachsene|child|children|kids?|infants?|crianças?|niños?|enfants?|kind(?:er)?|bambin[io])';
const PEOPLE = `(?:pax|ppl|people|guests?|pessoas?|pers\\.?|person(?:s|as?|e|en|nes?)?|${AGE_GROUP})`;
const AGE_GROUP_COUNT_PATTERN = new RegExp(`^\\d+ ?${AGE_GROUP}$`, 'i');
const COUNT_PATTERN = new RegExp(`^(?:[x×] ?|party of )?(\\d+) ?(?:[x×]|${PEOPLE})?$`, 'i');
const TERM_SEPARATOR_PATTERN = / ?[+&] ?| (?:and|e|y|et|und) |(?<=[a-z]{3}),? (?=\d)/i;
// An unreadable count still marks its column as party sizes, so that its line is refused, not booked for 1.
const COUNT_LIKE_PATTERN =
  /^(?:about |ca\.? ?|~)?\d\d?(?:$|\?| ?(?:-|or) ?\d$|[.,\d]*E\+0)|^(?:one|two|three|four|five|six)$/i;
const MARKED_COUNT = `[x×] ?\\d{1,2}|\\d{1,2} ?(?:[x×]|${PEOPLE})`;
const COUNT_IN_NAME_PATTERN = new RegExp(
  `^(?:${MARKED_COUNT}) |(?: -|:)? (?:${MARKED_COUNT}|\\((?:${MARKED_COUNT}|\\d{1,2})\\))$`,
  'i',
);

// Mail addresses, links, prices, times and dates.
const UNUSED_VALUE_PATTERN =
  /^\S+@\S+$|^https?:|^[€$£¥] ?\d|\d ?[€$£¥]$|^\d+[.,]\d\d$|^\d\d?:\d\d|^\d{1,4}([-/.])\d\d?\1\d{1,4}(?:$|[ T])/;
const PHONE_PATTERN = /^\+\d\d|^\(?\+?(?:[\s()./\p{Pd}]*\d){7,}$/u;
const REFERENCE_PATTERN = /^#?(?:[A-Z]{1,5} )?[\w./-]*\d[\w./-]*$/;

/** Returns the text of a cell that is not a name, without a spreadsheet's notation. A placeholder is empty. */
export function readCellValue(cell) {
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell.replace(TEXT_MARKER_PATTERN, '$1$2');
}

function readNumberCell(cell) {
  return convertToAsciiDigits(readCellValue(cell)).replace(ZERO_FRACTION_PATTERN, '$1');
}

/** A spreadsheet stores +12025550123 as a number, without its plus sign. */
export function readPhoneCell(cell, regionCode) {
  const value = readNumberCell(cell);
  const isPlusMissing =
    /^\d{11,}$/.test(value) && parsePhoneInput(value, regionCode).problem && isValidPhoneNumber(`+${value}`);
  return isPlusMissing ? `+${value}` : value;
}

/** Sums counts such as "2", "2.0", "x2" and "2 adults + 1 child". Other text is left for the form to refuse. */
export function readPartySize(cells) {
  const filledCells = cells.filter((cell) => !DASH_PATTERN.test(cell));
  const terms = filledCells.flatMap((cell) => readNumberCell(cell).split(TERM_SEPARATOR_PATTERN));
  const counts = terms.map((term) => Number(COUNT_PATTERN.exec(term)?.[1]));
  if (counts.length === 0 || counts.some(Number.isNaN)) return filledCells.join(', ');
  return String(counts.reduce((sum, count) => sum + count));
}

/** True for a part of a party, such as "2 adults". */
export function isAgeGroupCount(cell) {
  return AGE_GROUP_COUNT_PATTERN.test(cell);
}

/** "Ana Silva x2" and "Ana Silva (2)" give the count "2". A bare number may belong to the name. */
export function splitCountFromName(text) {
  const match = COUNT_IN_NAME_PATTERN.exec(text);
  return match && { name: text.replace(match[0], ''), count: /\d+/.exec(match[0])[0] };
}

/** Digits that may also be a reference count as a phone number only in a range that is in use. */
function isPhoneValue(value, regionCode) {
  if (!PHONE_PATTERN.test(value)) return false;
  if (/[+( ]/.test(value)) return true;
  const { phone } = parsePhoneInput(value, regionCode);
  return Boolean(phone) && isValidPhoneNumber(phone);
}

/** Returns one of CELL_KINDS, or null for an empty cell. */
export function classifyCell(cell, regionCode) {
  const value = readNumberCell(cell);
  if (!value) return null;
  if (UNUSED_VALUE_PATTERN.test(cell)) return 'unused';
  if (COUNT_LIKE_PATTERN.test(readPartySize([cell]))) return 'party_size';
  if (isPhoneValue(readPhoneCell(cell, regionCode), regionCode)) return 'phone';
  return REFERENCE_PATTERN.test(value) ? 'booking_ref' : 'text';
}
