import { createRecordGroups } from './recordGroups';
import {
  getTourKey,
  getTourListKey,
  getTourPageKey,
  SESSION_KEY_PREFIX,
  TOUR_KEY_PREFIX,
  TOUR_LISTS_KEY,
} from './recordKeys';
import {
  TOUR_HEAD_SCHEMA,
  TOUR_LIST_SCHEMA,
  TOUR_LISTS_HEAD_SCHEMA,
  TOUR_PAGE_SCHEMA,
} from './recordSchemas';
import { joinTourRecord, splitTourRecord } from './tourPages';

const TOUR_SCHEMAS = { headSchema: TOUR_HEAD_SCHEMA, partSchema: TOUR_PAGE_SCHEMA };
const TOUR_LIST_SCHEMAS = { headSchema: TOUR_LISTS_HEAD_SCHEMA, partSchema: TOUR_LIST_SCHEMA };

function groupKeysByTourId(keys) {
  const keysByTourId = new Map();
  for (const key of keys.filter((storedKey) => storedKey.startsWith(TOUR_KEY_PREFIX))) {
    const [tourId] = key.slice(TOUR_KEY_PREFIX.length).split('/');
    if (!keysByTourId.has(tourId)) keysByTourId.set(tourId, []);
    keysByTourId.get(tourId).push(key);
  }
  return keysByTourId;
}

/** The stored form of the tour cache: one record group per tour, and one for the tour lists. */
export function createTourCacheStorage(storage) {
  const { readGroup, writeGroup, retryFailedWrites } = createRecordGroups(storage);

  /**
   * The order makes a crash harmless. Later pages come first, so a row is in its new page before it leaves
   * its old one. The head comes last, so its cursor never covers a row that is not stored.
   */
  function writeTourRecord(record) {
    const tourId = record.tour.id;
    const { head, pagesByIndex } = splitTourRecord(record);
    const pageEntries = head.pageIndexes.map((index) => [
      getTourPageKey(tourId, index),
      pagesByIndex.get(index),
    ]);
    return writeGroup(getTourKey(tourId), [...pageEntries, [getTourKey(tourId), head]]);
  }

  function removeTourRecord(tourId) {
    return writeGroup(getTourKey(tourId), []);
  }

  function writeTourLists({ tourListsByDate, tourDates, lastSyncedAt }) {
    return writeGroup(TOUR_LISTS_KEY, [
      ...[...tourListsByDate].map(([date, tourList]) => [getTourListKey(date), { date, ...tourList }]),
      [TOUR_LISTS_KEY, { tourDates: [...tourDates], lastSyncedAt }],
    ]);
  }

  /** Resolves to null for a tour with an unreadable page, because its cursor would hide the missing rows. */
  async function readTourRecord(tourId, keys, isExpired) {
    const tourKey = getTourKey(tourId);
    const { head, partsByKey } = await readGroup(tourKey, keys, TOUR_SCHEMAS);
    if (!keys.includes(tourKey) || (head && isExpired(head.tour))) {
      await removeTourRecord(tourId);
      return null;
    }
    const isComplete = head?.pageIndexes.every((index) => partsByKey.has(getTourPageKey(tourId, index)));
    return isComplete ? joinTourRecord(head, [...partsByKey.values()]) : null;
  }

  /** Reads the tour cache, and deletes tours before `oldestDate` unless they are in `retainedTourIds`. */
  async function readTourCache({ oldestDate, retainedTourIds }) {
    const isExpired = (tour) => tour.tour_date < oldestDate && !retainedTourIds.includes(tour.id);
    const keys = (await storage.listKeys(SESSION_KEY_PREFIX).catch(storage.reportError)) ?? [];
    const listKeys = keys.filter((key) => key.startsWith(TOUR_LISTS_KEY));
    const [{ head, partsByKey }, ...records] = await Promise.all([
      readGroup(TOUR_LISTS_KEY, listKeys, TOUR_LIST_SCHEMAS),
      ...[...groupKeysByTourId(keys)].map(([tourId, tourKeys]) =>
        readTourRecord(tourId, tourKeys, isExpired),
      ),
    ]);

    const tourLists = [...(head?.inlineLists ?? []), ...partsByKey.values()].filter(
      ({ date }) => date >= oldestDate,
    );
    return {
      recordsByTourId: new Map(records.filter(Boolean).map((record) => [record.tour.id, record])),
      tourListsByDate: new Map(tourLists.map(({ date, ...tourList }) => [date, tourList])),
      tourDates: new Set(head?.tourDates),
      lastSyncedAt: head?.lastSyncedAt ?? null,
    };
  }

  return { readTourCache, writeTourRecord, removeTourRecord, writeTourLists, retryFailedWrites };
}
