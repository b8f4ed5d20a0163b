import { formatNumber } from '../domain/digits';
import { MAX_PARTY_SIZE } from '../domain/formSchemas/guestForms';
import { listFilledCells } from '../domain/pastedGuests/rows';
import { formatCount, formatPeople, formatSeatsLeft } from './counts';
import { joinDetails } from './details';

const SAMPLE_CELL_COUNT = 3;

export const COLUMN_ROLE_OPTIONS = [
  { value: 'full_name', label: 'Name' },
  { value: 'first_name', label: 'First name' },
  { value: 'last_name', label: 'Last name' },
  { value: 'party_size', label: 'Party size' },
  { value: 'phone', label: 'Phone' },
  { value: 'booking_ref', label: 'Reference' },
  { value: 'remark', label: 'Remark' },
  { value: null, label: 'Not used' },
];

export const LINE_STATUS_LABELS = {
  ready: 'Ready',
  invalid: 'Needs a fix',
  already_booked: 'Already booked',
  not_booking: 'Left out',
};

const PROBLEM_TEXT = {
  booking_cancelled: 'Marked as cancelled',
  booking_ref_rounded: 'The spreadsheet has rounded the reference',
  booking_ref_too_long: 'Reference is too long',
  full_name_missing: 'Name is missing',
  full_name_suspicious: 'Name has a number or symbol. Is a comma missing?',
  full_name_too_long: 'Name is too long',
  party_size_invalid: `Party size isn’t a number from 1 to ${MAX_PARTY_SIZE}`,
  party_size_missing: 'May be several people. Check the party size',
  phone_missing_country: 'Phone number has no country code',
  phone_not_a_number: 'Phone isn’t one number',
  phone_too_long: 'Phone number is too long',
  phone_too_short: 'Phone number is too short',
  phone_unknown_country: 'Phone number has an unknown country code',
  phone_wrong_length: 'Phone number has the wrong length',
  quote_unclosed: 'A quotation mark isn’t closed',
  remark_too_long: 'Remark is too long',
  several_names: 'Several names. Give each booking its own line',
  too_many_cells: 'More values than the header has columns',
};

export function formatColumnRole(role) {
  return COLUMN_ROLE_OPTIONS.find(({ value }) => value === role).label;
}

export function formatColumnTitle({ heading, index }) {
  return heading || `Column ${index + 1}`;
}

export function formatColumnSample({ cells }) {
  return cells.filter(Boolean).slice(0, SAMPLE_CELL_COUNT).join(', ');
}

export function summarizeColumns(columns, roles) {
  const usedLabels = columns
    .filter(({ index }) => roles[index])
    .map(({ index }) => formatColumnRole(roles[index]));
  const unusedTitles = columns.filter(({ index }) => !roles[index]).map(formatColumnTitle);
  return joinDetails(
    usedLabels.join(', '),
    unusedTitles.length > 0 && `Not used: ${unusedTitles.join(', ')}`,
  );
}

export function formatLineNumber({ row }) {
  return `Line ${row.lineIndex + 1}`;
}

export function formatLineCells({ row }) {
  return listFilledCells(row).join(', ');
}

/** Returns the reason why `line` is not added, or null when it is ready. */
export function describeLineProblem({ status, problem, bookedGuest, earlierLine }) {
  if (status === 'ready') return null;
  if (status === 'not_booking') return 'Doesn’t look like a booking';
  const fieldName = problem === 'booking_ref_repeated' ? 'reference' : 'name';
  if (earlierLine) return `Same ${fieldName} as ${formatLineNumber(earlierLine).toLowerCase()}`;
  if (!bookedGuest) return PROBLEM_TEXT[problem];
  const { full_name, booking_ref, party_size } = bookedGuest;
  return `Same ${fieldName} as ${full_name} (${booking_ref}, ${formatPeople(party_size)})`;
}

export function formatReadyTitle(peopleCount, freeSeatCount) {
  const remainingCount = freeSeatCount - peopleCount;
  const seatsText =
    remainingCount < 0
      ? `${formatNumber(-remainingCount)} too many`
      : `${formatSeatsLeft(remainingCount).toLowerCase()} after`;
  return `Ready · ${formatPeople(peopleCount)}, ${seatsText}`;
}

export function describeExceededCapacity(peopleCount, freeSeatCount) {
  const seatsText = formatSeatsLeft(freeSeatCount).toLowerCase();
  return `The list has ${formatPeople(peopleCount)}, and the tour has ${seatsText}. Nobody is added until you raise its capacity or shorten the list.`;
}

export function formatBatchOutcome(addedCount, skippedCount) {
  const addedText = `${formatCount(addedCount, 'guest')} added`;
  return skippedCount > 0 ? `${addedText}, ${formatCount(skippedCount, 'line')} not added` : addedText;
}
