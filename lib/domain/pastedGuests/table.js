import { normalizeWords } from '../textMatching';
import { hasCountCell, isAnnotation, isSignOff } from './annotations';
import { NAME_ROLES } from './columns';
import { findHeadingRole } from './headings';
import { listFilledCells, splitRows } from './rows';

const MAX_TITLE_ROW_COUNT = 12;
const MAX_SIGNATURE_ROW_COUNT = 6;

function countFilledCells(row) {
  return listFilledCells(row).length;
}

function findHeader(rows) {
  const isTable = rows.some((row) => countFilledCells(row) > 1);
  return rows.slice(0, MAX_TITLE_ROW_COUNT + 1).find((row) => {
    const cells = listFilledCells(row);
    if (cells.some((cell) => /^[\d\s+]+$/.test(cell)) || (isTable && cells.length === 1)) return false;
    const roles = cells.map(findHeadingRole).filter((role) => role && role !== 'age_group');
    return roles.length > 1 || NAME_ROLES.includes(roles[0]);
  });
}

/** Without a header, a single cell above the table is a title only if it cannot be one more typed name. */
function findTableStart(rows) {
  const firstIndex = rows.findIndex((row) => countFilledCells(row) > 1);
  if (firstIndex < 1 || firstIndex >= rows.length / 2) return 0;

  const isSeparated = rows[firstIndex].lineIndex > rows[firstIndex - 1].lineIndex + 1;
  const minCellCount = isSeparated ? 2 : 3;
  const hasPlainNames = rows.slice(firstIndex).some((row) => countFilledCells(row) === 1);
  const isFullWidth = (row) => row.cells.length >= minCellCount;
  // A spreadsheet pads the row of a plain name with empty cells.
  const isTitle = isSeparated || !rows.slice(0, firstIndex).some(isFullWidth);
  return isTitle && !hasPlainNames && rows.slice(firstIndex).every(isFullWidth) ? firstIndex : 0;
}

/** A signature follows a sign-off, and has no party size. */
function findTableEnd(rows) {
  const signOffIndex = rows.findIndex(
    (row, index) =>
      index >= rows.length - MAX_SIGNATURE_ROW_COUNT &&
      isSignOff(row) &&
      !rows.slice(index).some(hasCountCell),
  );
  return signOffIndex === -1 ? rows.length : signOffIndex;
}

function countColumns(rows) {
  return rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
}

/** Splits pasted text into its `header`, if it has one, and its other `rows`, each marked with `isBooking`. */
export function readGuestTable(text, tourName = '') {
  const allRows = splitRows(text);
  const header = findHeader(allRows) ?? null;
  const startIndex = header ? allRows.indexOf(header) + 1 : findTableStart(allRows);
  const endIndex = findTableEnd(allRows);
  const tourWords = normalizeWords(tourName);

  const rows = allRows
    .map((row, index) => ({
      ...row,
      isBooking: index >= startIndex && index < endIndex && !isAnnotation(row, header, tourWords),
    }))
    .filter((row) => row.key !== header?.key);
  return { header, rows, columnCount: countColumns(header ? [header] : rows.filter((row) => row.isBooking)) };
}
