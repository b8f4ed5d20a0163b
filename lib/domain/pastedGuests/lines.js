// A line is a row of the table, read as the guest form's `fields`, and parsed into `values` or a `problem`.
import * as v from 'valibot';

import { createGuestFormSchema } from '../formSchemas/guestForms';
import { adaptRolesToRow, listFixedIndexes } from './cellRoles';
import { readCellValue, readPartySize, readPhoneCell, splitCountFromName } from './cells';
import { NAME_ROLES } from './columns';

// The form accepts such a name, but in a list it means that a delimiter is missing or a column is wrong.
const SUSPICIOUS_NAME_PATTERN = /[\d@#=+|;:\p{So}]|^\P{L}*$/u;
const FULL_NAME_PATTERN = /^\p{Lu}\D* \p{Lu}[^\d ]*$/u;
const GROUP_NAME_PATTERN = / (?:&|and|und|et|plus) |(?:^| )fam[ií]l(?:y|ia|ie|le)(?: |$)/i;
const LEADING_COUNT_PATTERN = /^\d\d? ?\p{L}|^(?:[xX×] ?|[Pp]arty of )\d/u;
const CANCELLATION_PATTERN =
  /(?:^|[(-] ?)(?:cancell?ed|refunded|rejected|declined|not attending|cancelad[ao]|annulée?|annullat[ao]|storniert|geannuleerd)(?![a-z])/i;
const YES_PATTERN = /^(?:yes|y|true|x|1|sim|s[iíì]|oui|ja)$/i;
const EXPONENT_PATTERN = /^\d[.,]\d+E\+?\d+$/i;

/** `party_size` is empty when the row states none. */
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
    party_size: countedName?.count ?? partySize,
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

/** An export has either a status such as "Cancelled", or "Yes" under that heading. */
function isCancelled(row, header) {
  return row.cells.some((cell, index) =>
    CANCELLATION_PATTERN.test(YES_PATTERN.test(cell) ? (header?.cells[index] ?? '') : cell),
  );
}

function isUncountedGroup({ full_name, party_size, remark }) {
  return !party_size && (GROUP_NAME_PATTERN.test(full_name) || LEADING_COUNT_PATTERN.test(remark));
}

/** Returns the reason why valid `fields` may be a misreading of `row`, or null. */
function findAmbiguity(row, fields, { header, roles }) {
  if (row.hasUnclosedQuote) return 'quote_unclosed';
  if (roles.at(-1) !== 'remark' && row.cells.slice(roles.length).some(Boolean)) return 'too_many_cells';
  if (isCancelled(row, header)) return 'booking_cancelled';
  if (row.cells.length > 2 && row.cells.every((cell) => FULL_NAME_PATTERN.test(cell))) return 'several_names';
  if (SUSPICIOUS_NAME_PATTERN.test(fields.full_name)) return 'full_name_suspicious';
  if (isUncountedGroup(fields)) return 'party_size_missing';
  return EXPONENT_PATTERN.test(fields.booking_ref) ? 'booking_ref_rounded' : null;
}

/** `chosenIndexes` lists the columns whose role the user has set. */
export function parseLines(table, { roles, chosenIndexes }, regionCode) {
  const { header, rows } = table;
  const schema = createGuestFormSchema(regionCode);
  const fixedIndexes = listFixedIndexes(table, { roles, chosenIndexes });
  return rows.map((row) => {
    const rowRoles = header ? roles : adaptRolesToRow(row, { roles, fixedIndexes }, regionCode);
    const statedFields = readFields(row, rowRoles, regionCode);
    const fields = { ...statedFields, party_size: statedFields.party_size || '1' };
    const { success, output, issues } = v.safeParse(schema, fields);
    const problem = success ? findAmbiguity(row, statedFields, { header, roles }) : getIssueCode(issues[0]);
    return { row, fields, values: success ? output : null, problem };
  });
}
