import { buildGuest, buildTour, TODAY } from '../../tests/support/builders';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { buildDelta } from '../../tests/support/syncBuilders';
import { createRecordStorage } from '../storage/recordStorage';
import { createTourStore } from './tourStore';

const tour = buildTour({ version: 4 });
const guest = buildGuest({ tour_id: tour.id, version: 4 });
const delta = buildDelta(tour, { guests: [guest] });
let asyncStorage;
let tourStore;

async function loadStore({ today = TODAY, retainedTourIds = [] } = {}) {
  const store = createTourStore(createRecordStorage(asyncStorage, console.error));
  await store.loadTourCache(today, retainedTourIds);
  return store;
}

beforeEach(async () => {
  asyncStorage = createMemoryStorage();
  tourStore = await loadStore();
});

it('ignores rows of a tour that has no record', async () => {
  await tourStore.storeRows(tour.id, { guests: [guest] });

  expect(tourStore.getRecord(tour.id)).toBeUndefined();
});

it('finds a tour that is only in a list', async () => {
  await tourStore.storeTourList(TODAY, [tour]);

  expect(tourStore.findTour(tour.id)).toEqual(tour);
});

it('replaces the tour dates only inside the given range', async () => {
  await tourStore.storeTourDates('2027-01-01', '2027-01-31', ['2027-01-05', '2027-01-10', '2027-01-20']);

  await tourStore.storeTourDates('2027-01-10', '2027-01-20', ['2027-01-15']);

  expect(tourStore.getState().tourDates).toEqual(new Set(['2027-01-05', '2027-01-15']));
});

it('restores the time of the latest delta as lastSyncedAt', async () => {
  await tourStore.storeDelta(delta);

  const restoredStore = await loadStore();

  expect(restoredStore.getState().lastSyncedAt).toBe(tourStore.getRecord(tour.id).refreshedAt);
});

it('writes nothing after it has closed', async () => {
  await tourStore.closeStore();

  await tourStore.storeDelta(delta);

  expect(await asyncStorage.getAllKeys()).toEqual([]);
});

describe('with a cached tour', () => {
  beforeEach(async () => {
    await tourStore.storeTourList(TODAY, [tour]);
    await tourStore.storeDelta(delta);
  });

  it('persists the rows and the cursor of a delta', async () => {
    expect((await loadStore()).getRecord(tour.id)).toMatchObject({ tour, guests: [guest], cursor: 4 });
  });

  it('persists rows from another response', async () => {
    await tourStore.storeRows(tour.id, { guests: [{ ...guest, status: 'no_show', version: 5 }] });

    expect((await loadStore()).getRecord(tour.id).guests).toMatchObject([{ status: 'no_show' }]);
  });

  it('writes nothing for a delta without changes', async () => {
    const setItem = jest.spyOn(asyncStorage, 'setItem');

    await tourStore.storeDelta(buildDelta(tour));

    expect(setItem).not.toHaveBeenCalled();
  });

  it('persists the removal of the tour', async () => {
    await tourStore.removeTour(tour.id);

    expect((await loadStore()).findTour(tour.id)).toBeNull();
  });

  it('discards a late delta of a removed tour', async () => {
    await tourStore.removeTour(tour.id);

    await tourStore.storeDelta(delta);

    expect(tourStore.findTour(tour.id)).toBeNull();
  });

  it('omits a removed tour from a late list', async () => {
    await tourStore.removeTour(tour.id);

    await tourStore.storeTourList(TODAY, [tour]);

    expect(tourStore.findTour(tour.id)).toBeNull();
  });

  it('keeps the tour when it is 7 days old', async () => {
    expect((await loadStore({ today: '2027-01-15' })).getRecord(tour.id).guests).toEqual([guest]);
  });

  it('deletes the tour when it is 8 days old', async () => {
    const laterStore = await loadStore({ today: '2027-01-16' });

    expect(laterStore.findTour(tour.id)).toBeNull();
    expect(await asyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(tour.id));
  });
});
