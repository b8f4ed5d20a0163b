import { getTourKey, TOUR_KEY_PREFIX, TOUR_LISTS_KEY } from './recordKeys';

/** Reads the tour cache, and deletes tours before `oldestDate` unless they are in `retainedTourIds`. */
export async function readTourCache(storage, { oldestDate, retainedTourIds }) {
  const tourKeys = await storage.listKeys(TOUR_KEY_PREFIX);
  const [tourLists, ...records] = await Promise.all(
    [TOUR_LISTS_KEY, ...tourKeys].map(storage.readOptionalRecord),
  );

  const recordsByTourId = new Map();
  for (const record of records.filter(Boolean)) {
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
