import storedRecords from '../../tests/fixtures/storage-format-1.json';
import { buildGuest, buildStatusEvent, buildTour, NOW, TODAY } from '../../tests/support/builders';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { buildDelta } from '../../tests/support/syncBuilders';
import { sortGuestsByName } from '../domain/search';
import { createTourRecord, mergeDelta } from '../domain/tourRecord';
import { getTourKey, getTourPageKey } from './recordKeys';
import { createRecordStorage } from './recordStorage';
import { createTourCacheStorage } from './tourCache';

const READ_OPTIONS = { oldestDate: TODAY, retainedTourIds: [] };

// Each guest is in a page of its own: 0, 1, 2 and 3.
const tour = buildTour({ version: 99 });
const guests = [1, 25, 50, 75].map((version) => buildGuest({ tour_id: tour.id, version }));
const record = mergeDelta(createTourRecord(tour, NOW), buildDelta(tour, { guests }), NOW);

function buildCheckInDelta(version, rows) {
  return buildDelta(
    { ...tour, version },
    {
      guests: [{ ...guests[0], status: 'checked_in', version }],
      events: [buildStatusEvent({ guest_id: guests[0].id, version })],
      ...rows,
    },
  );
}

const onError = jest.fn();
let asyncStorage;
let cacheStorage;

/** Starts anew, as after a restart, and resolves to the stored cache. */
function reopenCache() {
  cacheStorage = createTourCacheStorage(createRecordStorage(asyncStorage, onError));
  return cacheStorage.readTourCache(READ_OPTIONS);
}

/** Sorts the guests, whose order in a record is unspecified. */
async function readRecord() {
  const storedRecord = (await reopenCache()).recordsByTourId.get(tour.id);
  return storedRecord && { ...storedRecord, guests: sortGuestsByName(storedRecord.guests) };
}

/** Runs `write` with storage that fails after `callCount` writes and removals. */
async function interruptWrite(callCount, write) {
  const { setItem, removeItem } = asyncStorage;
  let remainingCount = callCount;
  const limitCalls = (method) => (key, value) => {
    remainingCount -= 1;
    return remainingCount < 0 ? Promise.reject(new Error('process exited')) : method(key, value);
  };
  Object.assign(asyncStorage, { setItem: limitCalls(setItem), removeItem: limitCalls(removeItem) });
  await write();
  Object.assign(asyncStorage, { setItem, removeItem });
}

beforeEach(async () => {
  asyncStorage = createMemoryStorage();
  await reopenCache();
});

it('stores a tour that exceeds the size limit of one record', async () => {
  const event = buildStatusEvent({ reject_reason: 'x'.repeat(20_000) });
  const events = Array.from({ length: 150 }, (_, version) => ({ ...event, id: `event-${version}`, version }));

  await cacheStorage.writeTourRecord({ ...record, events });

  expect((await readRecord()).events).toHaveLength(150);
});

it('removes the pages of an interrupted first write', async () => {
  await interruptWrite(2, () => cacheStorage.writeTourRecord(record));

  await reopenCache();

  expect(await asyncStorage.getAllKeys()).toEqual([]);
});

it('writes only the list that changed', async () => {
  const cache = { tourListsByDate: new Map([[TODAY, { tours: [tour] }]]), tourDates: [], lastSyncedAt: NOW };
  await cacheStorage.writeTourLists(cache);
  const setItem = jest.spyOn(asyncStorage, 'setItem');

  cache.tourListsByDate.set('2027-01-20', { tours: [] });
  await cacheStorage.writeTourLists(cache);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['session/tour-lists/2027-01-20']);
});

describe('with a stored tour', () => {
  // This change writes page 5, page 4 and the head, then removes pages 0 and 1.
  const delta = buildCheckInDelta(125, {
    notes: [{ id: 'note-1', version: 100 }],
    deleted_guest_ids: [guests[1].id],
  });
  const changedRecord = mergeDelta(record, delta, NOW);

  beforeEach(() => cacheStorage.writeTourRecord(record));

  it('writes only the last page and the head for a check-in after a restart', async () => {
    const storedRecord = await readRecord();
    const setItem = jest.spyOn(asyncStorage, 'setItem');

    await cacheStorage.writeTourRecord(mergeDelta(storedRecord, buildCheckInDelta(100), NOW));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([getTourPageKey(tour.id, 4), getTourKey(tour.id)]);
  });

  it('leaves no copy of a deleted guest', async () => {
    await cacheStorage.writeTourRecord(changedRecord);

    const texts = await Promise.all((await asyncStorage.getAllKeys()).map(asyncStorage.getItem));
    expect(texts.join()).not.toContain(guests[1].qr_token);
  });

  it.each([0, 1, 2])('keeps every guest and the old cursor after a crash at call %i', async (callCount) => {
    await interruptWrite(callCount, () => cacheStorage.writeTourRecord(changedRecord));

    expect(await readRecord()).toMatchObject({ cursor: 99, guests: record.guests.map(({ id }) => ({ id })) });
  });

  it.each([3, 4])('has the whole change after a crash at call %i', async (callCount) => {
    await interruptWrite(callCount, () => cacheStorage.writeTourRecord(changedRecord));

    expect(await readRecord()).toEqual(changedRecord);
  });

  it('completes a failed write with the next one', async () => {
    await interruptWrite(1, () => cacheStorage.writeTourRecord(changedRecord));

    await cacheStorage.writeTourRecord(changedRecord);

    expect(await readRecord()).toEqual(changedRecord);
  });

  it('omits the tour when a page is missing', async () => {
    await asyncStorage.removeItem(getTourPageKey(tour.id, 2));

    expect(await readRecord()).toBeUndefined();
  });
});

it.each([1, 2, 3, 4])('keeps a cache of format version 1 whole after %i writes', async (callCount) => {
  await Promise.all(
    Object.entries(storedRecords).map(([key, value]) => asyncStorage.setItem(key, JSON.stringify(value))),
  );
  const cache = await reopenCache();

  await interruptWrite(callCount, async () => {
    await cacheStorage.writeTourRecord([...cache.recordsByTourId.values()][0]);
    await cacheStorage.writeTourLists(cache);
  });

  expect(await reopenCache()).toEqual(cache);
});
