// A line is a row of the table, read as the guest form's `fields`, and parsed into `values` or a `problem`.
import * as v from 'valibot';

import { createGuestFormSchema } from '../formSchemas/guestForms';
import { classifyCell, readCellValue, readPartySize, readPhoneCell, splitCountFromName } from './cells';
import { NAME_ROLES } from './columns';

// The form accepts such a name, but in a list it means that a delimiter is missing or a column is wrong.
const SUSPICIOUS_NAME_PATTERN = /[\d@#=+|;:]|^\P{L}*$/u;
const FULL_NAME_PATTERN = /^\p{Lu}\D* \p{Lu}[^\d ]*$/u;
const CANCELLATION_PATTERN =
  /^(?:cancell?ed|refunded|cancelad[ao]|annulée?|annullat[ao]|storniert|geannuleerd)$/i;
const EXPONENT_PATTERN = /^\d[.,]\d+E\+?\d+$/i;

/** A typed line omits the values that it lacks, so its phone number and its remark can be in either column. */
function adaptRolesToRow(roles, row, regionCode) {
  return roles.map((role, index) => {
    const cell = row.cells[index] ?? '';
    if (role === 'phone') return /^\P{N}+$/u.test(cell) ? 'remark' : role;
    const isMovable = role === 'party_size' || role === 'remark';
    const hasPhone = /\p{N}/u.test(row.cells[roles.indexOf('phone')] ?? '');
    return isMovable && !hasPhone && classifyCell(cell, regionCode) === 'phone' ? 'phone' : role;
  });
}

function readFields(row, roles, regionCode) {
  // Cells beyond the last column are the rest of a remark that contains the delimiter.
  const getRole = (index) => (index >= roles.length && roles.at(-1) === 'remark' ? 'remark' : roles[index]);
  const listCells = (role) => row.cells.filter((cell, index) => cell && getRole(index) === role);
  const listValues = (role, readCell) => listCells(role).map(readCell).filter(Boolean);

  const name = NAME_ROLES.flatMap(listCells).join(' ');
  const partySize = readPartySize(listCells('party_size'));
  const countedName = partySize ? null : splitCountFromName(name);
  return {
    full_name: countedName?.name ?? name,
    phone: listValues('phone', (cell) => readPhoneCell(cell, regionCode)).join(', '),
    party_size: partySize || (countedName?.count ?? '1'),
    booking_ref: listValues('booking_ref', readCellValue).join(' '),
    remark: listValues('remark', readCellValue).join(', '),
  };
}

function getIssueCode(issue) {
  const fieldName = v.getDotPath(issue);
  if (fieldName === 'phone') return `phone_${issue.input.problem}`;
  if (fieldName === 'party_size') return 'party_size_invalid';
  return issue.type === 'non_empty' ? `${fieldName}_missing` : `${fieldName}_too_long`;
}

/** Returns the reason why valid `values` may be a misreading of `row`, or null. */
function findAmbiguity(row, roles, values) {
  if (row.hasUnclosedQuote) return 'quote_unclosed';
  if (roles.at(-1) !== 'remark' && row.cells.slice(roles.length).some(Boolean)) return 'too_many_cells';
  if (row.cells.some((cell) => CANCELLATION_PATTERN.test(cell))) return 'booking_cancelled';
  if (row.cells.length > 2 && row.cells.every((cell) => FULL_NAME_PATTERN.test(cell))) return 'several_names';
  if (SUSPICIOUS_NAME_PATTERN.test(values.full_name)) return 'full_name_suspicious';
  return EXPONENT_PATTERN.test(values.booking_ref) ? 'booking_ref_rounded' : null;
}

export function parseLines(table, roles, regionCode) {
  const schema = createGuestFormSchema(regionCode);
  return table.rows.map((row) => {
    const fields = readFields(
      row,
      table.header ? roles : adaptRolesToRow(roles, row, regionCode),
      regionCode,
    );
    const { success, output, issues } = v.safeParse(schema, fields);
    const problem = success ? findAmbiguity(row, roles, output) : getIssueCode(issues[0]);
    return { row, fields, values: success ? output : null, problem };
  });
}
