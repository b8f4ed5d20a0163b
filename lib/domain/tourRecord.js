import { applyPendingActions } from './pendingActions';
import { sortGuestsByName } from './search';
import { calculateTotals } from './totals';

/** A tour record is the tour cache entry of one tour: its rows and the delta cursor. */
export function createTourRecord(tour, refreshedAt) {
  return {
    tour,
    guests: [],
    deletedGuestIds: [],
    events: [],
    manifest: null,
    notes: [],
    lateChanges: [],
    cursor: 0,
    refreshedAt,
  };
}

function selectNewerRow(cachedRow, incomingRow) {
  if (!cachedRow) return incomingRow;
  return incomingRow && incomingRow.version > cachedRow.version ? incomingRow : cachedRow;
}

export function mergeRowsById(cachedRows, incomingRows) {
  if (incomingRows.length === 0) return cachedRows;

  const rowsById = new Map(cachedRows.map((row) => [row.id, row]));
  for (const row of incomingRows) rowsById.set(row.id, selectNewerRow(rowsById.get(row.id), row));
  return [...rowsById.values()];
}

function mergeGuests(record, incomingGuests, incomingDeletedIds) {
  const newerGuests = incomingGuests.filter((guest) => guest.version > record.cursor);
  if (newerGuests.length === 0 && incomingDeletedIds.length === 0) return record;

  // A deletion is permanent. Its id is kept, so that a late response cannot restore the guest.
  const deletedIds = new Set([...record.deletedGuestIds, ...incomingDeletedIds]);
  const guests = mergeRowsById(record.guests, newerGuests).filter((guest) => !deletedIds.has(guest.id));
  return { ...record, guests, deletedGuestIds: [...deletedIds] };
}

/** Omits the events of deleted guests, as the server's delta does. They can hold a reason or a position. */
function mergeEvents({ events, deletedGuestIds }, incomingEvents) {
  const deletedIds = new Set(deletedGuestIds);
  const mergedEvents = mergeRowsById(events, incomingEvents);
  return deletedIds.size > 0 ? mergedEvents.filter((event) => !deletedIds.has(event.guest_id)) : mergedEvents;
}

/** Merges rows from any response. The cursor stays, because earlier versions may still be missing. */
export function mergeRows(record, rows) {
  const { tour, guests = [], deleted_guest_ids = [], events = [], manifest = null, notes = [] } = rows;
  const recordWithGuests = mergeGuests(record, guests, deleted_guest_ids);
  return {
    ...recordWithGuests,
    tour: selectNewerRow(record.tour, tour),
    events: mergeEvents(recordWithGuests, events),
    manifest: selectNewerRow(record.manifest, manifest),
    notes: mergeRowsById(record.notes, notes),
  };
}

export function mergeDelta(record, delta, refreshedAt) {
  return {
    ...mergeRows(record, delta),
    // The delta wins a version tie, because the cached tour may have been derived from a close response.
    tour: selectNewerRow(delta.tour, record.tour),
    // Every delta carries the whole set, so an older delta's set is outdated.
    lateChanges: delta.tour.version < record.cursor ? record.lateChanges : delta.late_changes,
    cursor: Math.max(record.cursor, delta.tour.version),
    refreshedAt,
  };
}

/**
 * Whether `events` show that the server was restored and has reused versions: the record holds every event of
 * its guests up to its cursor, so it can lack one only if that event replaces a lost one.
 */
export function hasDivergedFrom(record, events) {
  return events
    .filter((event) => event.version <= record.cursor && !record.deletedGuestIds.includes(event.guest_id))
    .some((event) => !record.events.some(({ id }) => id === event.id));
}

// A record's guests have no order. They are sorted when the tour is shown, and not again at each pending action.
const sortedGuestsByGuests = new WeakMap();

export function getSortedGuests({ guests }) {
  if (!sortedGuestsByGuests.has(guests)) sortedGuestsByGuests.set(guests, sortGuestsByName(guests));
  return sortedGuestsByGuests.get(guests);
}

/** A tour view is what screens show: the tour record with its guests by name and its pending actions applied. */
export function buildTourView(record, pendingActions) {
  const guests = applyPendingActions(getSortedGuests(record), pendingActions);
  // A reopen has recorded every late change, and its response precedes the delta that removes them.
  const lateChanges = record.tour.status === 'closed' ? record.lateChanges : [];
  return { ...record, guests, lateChanges, totals: calculateTotals(guests), pendingActions };
}
