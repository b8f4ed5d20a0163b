// A column's role is the guest field that it fills, 'first_name', 'last_name', or null when it is unused.
import { CELL_KINDS, classifyCell, isAgeGroupCount } from './cells';
import { findHeadingRole, isGenericHeading } from './headings';

/** In the order in which their cells form the name. */
export const NAME_ROLES = ['first_name', 'full_name', 'last_name'];

// Several columns of any other role are joined or summed.
const SINGLE_COLUMN_ROLES = ['full_name', 'phone', 'booking_ref'];
const SAMPLE_ROW_COUNT = 100;
const MIN_PATTERN_ROW_COUNT = 3;
const MAX_FIRST_ROW_NUMBER = 99;

function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function calculateMean(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
}

function countDistinctValues({ cells }) {
  return new Set(cells.filter(Boolean)).size;
}

function isRowNumbering(cells) {
  const numbers = cells.map((cell) => Number(/^#?([1-9]\d*)\.?$/.exec(cell)?.[1]));
  const isConsecutive = numbers.every((number, index) => number === numbers[0] + index);
  return cells.length >= MIN_PATTERN_ROW_COUNT && numbers[0] <= MAX_FIRST_ROW_NUMBER && isConsecutive;
}

/** References such as QWERTY have no digit, but unlike names they all have one length. */
function hasUniformCodes(cells) {
  const isCode = (cell) => /^[A-Z\d]{5,}$/.test(cell) && cell.length === cells[0].length;
  return new Set(cells).size >= MIN_PATTERN_ROW_COUNT && cells.every(isCode);
}

/** Returns 'row_number', the most frequent of CELL_KINDS, or null for an empty column. */
function classifyColumn(cells, regionCode) {
  if (isRowNumbering(cells)) return 'row_number';
  const sampleCells = cells.filter(Boolean).slice(0, SAMPLE_ROW_COUNT);
  const kinds = sampleCells.map((cell) => classifyCell(cell, regionCode));
  if (!kinds.some(Boolean)) return null;
  const columnKind = findMaximum(CELL_KINDS, (kind) => kinds.filter((other) => other === kind).length);
  return columnKind === 'text' && hasUniformCodes(sampleCells) ? 'booking_ref' : columnKind;
}

export function listColumns({ header, rows, columnCount }) {
  const bookingRows = rows.filter((row) => row.isBooking);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    heading: header?.cells[index] ?? '',
    cells: bookingRows.map((row) => row.cells[index] ?? ''),
  }));
}

/** A name has two to five words, of which the first and the last are capitalized. */
function scoreName(words) {
  if (words.length === 0) return 0;
  const isCapitalized = ![words[0], words.at(-1)].some((word) => /^[\p{Ll}\d]/u.test(word));
  return (words.length >= 2 && words.length <= 5 ? 2 : 1) * (isCapitalized ? 2 : 1);
}

function scoreNameColumns(columns) {
  const nameScores = columns[0].cells.map((_, rowIndex) =>
    scoreName(columns.flatMap(({ cells }) => cells[rowIndex].match(/\S+/g) ?? [])),
  );
  // Capped, because first and last names repeat in a long list.
  const distinctCounts = columns.map((column) => Math.min(countDistinctValues(column), 10));
  return calculateMean(nameScores) * calculateMean(distinctCounts);
}

/** Returns the one column, or the two adjacent ones, whose values look most like different names. */
function findNameColumns(textColumns) {
  const candidates = textColumns.flatMap((column) => {
    const nextColumn = textColumns.find(({ index }) => index === column.index + 1);
    const hasSingleWords =
      column.cells.filter((cell) => /^\S+$/.test(cell)).length >= column.cells.length / 2;
    return nextColumn && hasSingleWords ? [[column], [column, nextColumn]] : [[column]];
  });
  return findMaximum(candidates, scoreNameColumns) ?? [];
}

/** Party sizes are smaller than ages and prices, are never 0, and do not ascend as row numbers do. */
function scorePartySizes({ index, cells }) {
  const numbers = cells.filter(Boolean).map(Number);
  const isAscending = numbers.slice(1).every((number, previousIndex) => number > numbers[previousIndex]);
  const isUnlikely = numbers.includes(0) || (index === 0 && isAscending);
  return isUnlikely ? -Infinity : -calculateMean(numbers.map((number) => number || 0));
}

/** Returns the columns such as "2 adults" and "1 child", or else the one with the most likely numbers. */
function findPartySizeColumns(countColumns) {
  const areAgeGroups = countColumns.every(({ cells }) => cells.some(isAgeGroupCount));
  return areAgeGroups ? countColumns : [findMaximum(countColumns, scorePartySizes)];
}

function suggestRolesByHeading(columns) {
  const hasNameHeading = columns.some(({ heading }) => NAME_ROLES.includes(findHeadingRole(heading)));
  const roles = columns.map(({ heading, kind }) => {
    const role = findHeadingRole(heading);
    // "Guests" may stand above names, and "ID" above row numbers.
    const isContradicted =
      (role === 'party_size' && kind === 'text' && !hasNameHeading) ||
      (role === 'booking_ref' && kind === 'row_number');
    return isContradicted ? null : role;
  });
  const hasAllNameRoles = NAME_ROLES.every((role) => roles.includes(role));

  return roles.map((role, index) => {
    if (role === 'age_group') return roles.includes('party_size') ? null : 'party_size';
    if (role === 'first_name' || role === 'last_name') return hasAllNameRoles ? null : role;
    return role === 'remark' || roles.indexOf(role) === index ? role : null;
  });
}

/** Suggests each column's role from its heading, or else from its values. */
export function suggestColumnRoles(table, regionCode) {
  const columns = listColumns(table).map((column) => ({
    ...column,
    kind: classifyColumn(column.cells, regionCode),
  }));
  const roles = suggestRolesByHeading(columns);
  const listUnassigned = (kind) => columns.filter((column) => !roles[column.index] && column.kind === kind);

  function assignMissingRole(role, [column]) {
    if (column && !roles.includes(role)) roles[column.index] = role;
  }

  if (!roles.some((role) => NAME_ROLES.includes(role))) {
    const nameColumns = findNameColumns(listUnassigned('text'));
    assignMissingRole(nameColumns.length === 1 ? 'full_name' : 'first_name', nameColumns);
    assignMissingRole('last_name', nameColumns.slice(1));
  }
  assignMissingRole('phone', listUnassigned('phone'));

  // Under an unknown heading, such as "Age" or "Room", a number is neither a party size nor a reference.
  const listUntitled = (kind) => listUnassigned(kind).filter((column) => isGenericHeading(column.heading));
  assignMissingRole('booking_ref', listUntitled('booking_ref'));
  if (!roles.includes('party_size')) {
    for (const { index } of findPartySizeColumns(listUntitled('party_size'))) roles[index] = 'party_size';
  }
  // Only the first column numbers the rows. Elsewhere, 1, 2, 3 are party sizes.
  assignMissingRole(
    'party_size',
    listUntitled('row_number').filter(({ index }) => index > 0),
  );
  for (const column of listUntitled('text')) {
    const isConstant = column.cells.length >= MIN_PATTERN_ROW_COUNT && new Set(column.cells).size === 1;
    if (!isConstant) roles[column.index] = 'remark';
  }
  return roles;
}

/** Returns an unused column of small numbers under no known heading, which only the user can identify. */
export function findUnusedCountColumn(columns, roles, regionCode) {
  return columns.find(({ index, heading, cells }) => {
    if (roles[index] || findHeadingRole(heading)) return false;
    const kind = classifyColumn(cells, regionCode);
    return kind === 'party_size' || (kind === 'row_number' && index > 0);
  });
}

export function assignColumnRole(roles, columnIndex, role) {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && SINGLE_COLUMN_ROLES.includes(role) ? null : currentRole;
  });
}
