// In a list without a header, a cell's role can differ from its column's.
import { classifyCell, isAgeGroupCount } from './cells';
import { listColumns, NAME_ROLES } from './columns';

/** Returns the role that `cell` clearly has. Otherwise it keeps `columnRole`, whose rule may refuse it. */
function findCellRole(cell, columnRole, regionCode) {
  // Parsing a phone number is the slowest step, and cannot change this result.
  if (columnRole === 'phone' && /^[\d +()]{7,}$/.test(cell)) return columnRole;
  const kind = classifyCell(cell, regionCode);
  if (kind === 'party_size' || kind === 'phone') return kind;
  // A value that starts with a digit may be a mistyped phone number or party size.
  if (kind === 'booking_ref' && /^#|^[A-Z]{2}/.test(cell)) return kind;
  if (!columnRole) return kind === 'text' ? 'remark' : null;
  const isPhrase = /^\P{N}+$/u.test(cell) && (columnRole === 'phone' || /\p{Ll}{3}/u.test(cell));
  return isPhrase && columnRole !== 'party_size' ? 'remark' : columnRole;
}

/** True when the kind of a single cell says less than its column does. */
function isFixedColumn({ cells }, role) {
  // One of many numeric references can be a valid phone number or party size by chance.
  if (role === 'booking_ref') return cells.every((cell) => /^\d*$/.test(cell));
  // A line without a mail address has its next value in that unused column.
  return role ? NAME_ROLES.includes(role) : !cells.some((cell) => cell.includes('@'));
}

/** Lists the columns whose role applies to each of their cells. The user has set those in `chosenIndexes`. */
export function listFixedIndexes(table, { roles, chosenIndexes }) {
  return listColumns(table)
    .filter((column) => chosenIndexes.includes(column.index) || isFixedColumn(column, roles[column.index]))
    .map(({ index }) => index);
}

/** A typed line omits the values that it lacks, so a value can be in the column of another role. */
export function adaptRolesToRow(row, { roles, fixedIndexes }, regionCode) {
  const cellRoles = roles.map((role, index) => {
    const cell = row.cells[index];
    if (!cell) return null;
    return fixedIndexes.includes(index) ? role : findCellRole(cell, role, regionCode);
  });
  const filledRoles = roles.filter((role, index) => role !== 'remark' && role === cellRoles[index]);
  // "2 adults, 1 child" is a sum, but in "3, 1 child" the child is one of the 3.
  const isSum = row.cells.every((cell, index) => cellRoles[index] !== 'party_size' || isAgeGroupCount(cell));
  const isAvailable = (role) => !filledRoles.includes(role) || (role === 'party_size' && isSum);
  return cellRoles.map((role, index) => (role && isAvailable(role) ? role : roles[index]));
}
