import { getTourKey, TOUR_KEY_PREFIX, TOUR_LISTS_KEY } from './recordKeys';
import { TOUR_LISTS_SCHEMA, TOUR_RECORD_SCHEMA } from './recordSchemas';

/** Reads the tour cache, and deletes tours before `oldestDate` unless they are in `retainedTourIds`. */
export async function readTourCache(storage, { oldestDate, retainedTourIds }) {
  const [tourLists, records] = await Promise.all([
    storage.readOptionalRecord(TOUR_LISTS_KEY, TOUR_LISTS_SCHEMA),
    storage.readOptionalRecords(TOUR_KEY_PREFIX, TOUR_RECORD_SCHEMA),
  ]);

  const recordsByTourId = new Map();
  for (const record of records) {
    const { id, tour_date } = record.tour;
    if (tour_date >= oldestDate || retainedTourIds.includes(id)) recordsByTourId.set(id, record);
    else await storage.removeOptionalRecord(getTourKey(id));
  }

  return {
    recordsByTourId,
    tourListsByDate: new Map(tourLists?.tourListsByDate.filter(([date]) => date >= oldestDate)),
    tourDates: new Set(tourLists?.tourDates),
    lastSyncedAt: tourLists?.lastSyncedAt ?? null,
  };
}

export function writeTourLists(storage, { tourListsByDate, tourDates, lastSyncedAt }) {
  return storage.writeOptionalRecord(TOUR_LISTS_KEY, {
    tourListsByDate: [...tourListsByDate],
    tourDates: [...tourDates],
    lastSyncedAt,
  });
}

/** Writes the tour's record, or removes it from storage when the cache no longer holds it. */
export function writeTourRecord(storage, { recordsByTourId }, tourId) {
  const record = recordsByTourId.get(tourId);
  return record
    ? storage.writeOptionalRecord(getTourKey(tourId), record)
    : storage.removeOptionalRecord(getTourKey(tourId));
}
