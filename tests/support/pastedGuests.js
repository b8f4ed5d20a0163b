import { suggestColumnRoles } from '../../lib/domain/pastedGuests/columns';
import { parseLines } from '../../lib/domain/pastedGuests/lines';
import { classifyLines } from '../../lib/domain/pastedGuests/preview';
import { readGuestTable } from '../../lib/domain/pastedGuests/table';

/** Returns the preview's lines for `text`, on a phone whose region is Portugal. */
export function previewText(text, { guests = [], roles, corrections = new Map() } = {}) {
  const table = readGuestTable(text, 'Sintra Palaces');
  const columnRoles = roles
    ? { roles, chosenIndexes: [...roles.keys()] }
    : { roles: suggestColumnRoles(table, 'PT'), chosenIndexes: [] };
  const parsedLines = parseLines(table, columnRoles, 'PT');
  return classifyLines(parsedLines, corrections, guests);
}

/** Returns the values of each ready line, and the problem of each other line that is a booking. */
export function readBookings(text) {
  return previewText(text)
    .filter((line) => line.status !== 'not_booking')
    .map((line) => line.problem ?? line.values);
}
