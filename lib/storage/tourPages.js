// A tour record is stored as a head and pages. A page holds the rows of one range of versions. A changed row
// takes the tour's next version, so a change touches only the last page, the row's previous page and the head.
import { mergeRowsById } from '../domain/tourRecord';

// A page of check-ins is about 21 KB.
const PAGE_VERSION_COUNT = 25;

/** Returns `{ head, pagesByIndex }`. `head.pageIndexes` is in descending order. */
export function splitTourRecord({ guests, events, manifest, notes, ...headFields }) {
  const rowsByField = { guests, events, manifests: manifest ? [manifest] : [], notes };
  const pagesByIndex = new Map();
  for (const [field, rows] of Object.entries(rowsByField)) {
    for (const row of rows) {
      const index = Math.floor(row.version / PAGE_VERSION_COUNT);
      if (!pagesByIndex.has(index))
        pagesByIndex.set(index, { guests: [], events: [], manifests: [], notes: [] });
      pagesByIndex.get(index)[field].push(row);
    }
  }
  const pageIndexes = [...pagesByIndex.keys()].sort((left, right) => right - left);
  return { head: { ...headFields, pageIndexes }, pagesByIndex };
}

/**
 * After a crash between two writes, `storedPages` can hold a row twice, or a guest that is deleted.
 * `inlinePage` holds the rows of a record of format version 1.
 */
export function joinTourRecord({ pageIndexes, inlinePage, ...headFields }, storedPages) {
  const pages = inlinePage ? [inlinePage, ...storedPages] : storedPages;
  const listRows = (field) =>
    mergeRowsById(
      [],
      pages.flatMap((page) => page[field]),
    ).sort((left, right) => left.version - right.version);
  const deletedIds = new Set(headFields.deletedGuestIds);
  return {
    ...headFields,
    guests: listRows('guests').filter((guest) => !deletedIds.has(guest.id)),
    events: listRows('events'),
    manifest: listRows('manifests')[0] ?? null,
    notes: listRows('notes'),
  };
}
