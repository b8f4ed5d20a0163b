import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { shiftDate } from '../domain/calendar';
import { listCachedTours } from '../domain/tourList';
import { createTourRecord, mergeDelta, mergeRows } from '../domain/tourRecord';
import { readTourCache, writeTourLists, writeTourRecord } from '../storage/tourCache';

const RETENTION_DAY_COUNT = 7;

/** The tour cache of one session: tour records, tour lists by date, and the dates that have tours. */
export function createTourStore(storage) {
  const store = createStore(() => ({
    recordsByTourId: new Map(),
    tourListsByDate: new Map(),
    tourDates: new Set(),
    deletedTourIds: new Set(),
    lastSyncedAt: null,
  }));
  const writeMutex = new Mutex();
  let isClosed = false;

  function persistState(writeState, tourId) {
    return writeMutex.runExclusive(() => (isClosed ? null : writeState(storage, store.getState(), tourId)));
  }

  async function loadTourCache(today, retainedTourIds) {
    const oldestDate = shiftDate(today, -RETENTION_DAY_COUNT);
    store.setState(await readTourCache(storage, { oldestDate, retainedTourIds }));
  }

  function getRecord(tourId) {
    return store.getState().recordsByTourId.get(tourId);
  }

  function findGuest(tourId, guestId) {
    return getRecord(tourId)?.guests.find((guest) => guest.id === guestId);
  }

  function findTour(tourId) {
    return listCachedTours(store.getState()).find((tour) => tour.id === tourId) ?? null;
  }

  function setRecord(record) {
    const { recordsByTourId, tourDates, deletedTourIds } = store.getState();
    if (deletedTourIds.has(record.tour.id)) return;
    store.setState({
      recordsByTourId: new Map(recordsByTourId).set(record.tour.id, record),
      lastSyncedAt: new Date().toISOString(),
    });
    const { tour_date } = record.tour;
    if (!tourDates.has(tour_date)) store.setState({ tourDates: new Set(tourDates).add(tour_date) });
  }

  async function storeDelta(delta) {
    const refreshedAt = new Date().toISOString();
    const cachedRecord = getRecord(delta.tour.id);
    setRecord(mergeDelta(cachedRecord ?? createTourRecord(delta.tour, refreshedAt), delta, refreshedAt));
    if (delta.tour.version !== cachedRecord?.cursor) await persistState(writeTourRecord, delta.tour.id);
  }

  /** Rows of an uncached tour are dropped, because a partial record would look like a complete one. */
  async function storeRows(tourId, rows) {
    const record = getRecord(tourId);
    if (!record) return;
    setRecord(mergeRows(record, rows));
    await persistState(writeTourRecord, tourId);
  }

  async function storeNewTour(tour) {
    if (!getRecord(tour.id)) setRecord(createTourRecord(tour, new Date().toISOString()));
    await storeRows(tour.id, { tour });
  }

  async function removeTour(tourId) {
    store.setState(({ recordsByTourId, tourListsByDate, deletedTourIds }) => ({
      recordsByTourId: new Map([...recordsByTourId].filter(([id]) => id !== tourId)),
      tourListsByDate: new Map(
        [...tourListsByDate].map(([date, tourList]) => [
          date,
          { ...tourList, tours: tourList.tours.filter((tour) => tour.id !== tourId) },
        ]),
      ),
      deletedTourIds: new Set(deletedTourIds).add(tourId),
    }));
    await persistState(writeTourRecord, tourId);
    await persistState(writeTourLists);
  }

  /** Replaces the dates with tours from `startDate` to `endDate`, inclusive. */
  async function storeTourDates(startDate, endDate, datesInRange) {
    const otherDates = [...store.getState().tourDates].filter((date) => date < startDate || date > endDate);
    store.setState({
      tourDates: new Set([...otherDates, ...datesInRange]),
      lastSyncedAt: new Date().toISOString(),
    });
    await persistState(writeTourLists);
  }

  async function storeTourList(date, listedTours) {
    const tours = listedTours.filter((tour) => !store.getState().deletedTourIds.has(tour.id));
    const tourList = { tours, refreshedAt: new Date().toISOString() };
    store.setState(({ tourListsByDate }) => ({
      tourListsByDate: new Map(tourListsByDate).set(date, tourList),
    }));
    await storeTourDates(date, date, tours.length > 0 ? [date] : []);
  }

  /** Completes the write in progress and drops later ones. */
  function closeStore() {
    isClosed = true;
    return writeMutex.waitForUnlock();
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    loadTourCache,
    getRecord,
    findGuest,
    findTour,
    storeDelta,
    storeRows,
    storeNewTour,
    removeTour,
    storeTourDates,
    storeTourList,
    closeStore,
  };
}
