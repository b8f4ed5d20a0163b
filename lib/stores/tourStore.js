import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { shiftDate } from '../domain/calendar';
import { isTourListed, listCachedTours, omitTour, selectToursOnDate } from '../domain/tourList';
import { createTourRecord, mergeDelta, mergeRows } from '../domain/tourRecord';
import { createTourCacheStorage } from '../storage/tourCache';

const RETENTION_DAY_COUNT = 7;

/**
 * The tour cache of one session: tour records, tour lists by date, and the dates that have tours.
 * A summary is a tour as the socket last pushed it. Summaries are never written to storage.
 */
export function createTourStore(storage) {
  const store = createStore(() => ({
    recordsByTourId: new Map(),
    tourListsByDate: new Map(),
    summariesByTourId: new Map(),
    tourDates: new Set(),
    deletedTourIds: new Set(),
    lastSyncedAt: null,
  }));
  const cacheStorage = createTourCacheStorage(storage);
  const writeMutex = new Mutex();
  let isClosed = false;

  function runWrite(write) {
    return writeMutex.runExclusive(() => (isClosed ? null : write()));
  }

  function persistRecord(tourId) {
    return runWrite(() => {
      const record = getRecord(tourId);
      return record ? cacheStorage.writeTourRecord(record) : cacheStorage.removeTourRecord(tourId);
    });
  }

  function persistTourLists() {
    return runWrite(() => cacheStorage.writeTourLists(store.getState()));
  }

  /** Without this, a tour whose write failed would be stored only at its next change. */
  function retryFailedWrites() {
    return runWrite(cacheStorage.retryFailedWrites);
  }

  async function loadTourCache(today, retainedTourIds) {
    const oldestDate = shiftDate(today, -RETENTION_DAY_COUNT);
    const cache = await cacheStorage.readTourCache({ oldestDate, retainedTourIds });
    // lastSyncedAt is stored only with the tour lists, so a record can be newer.
    const refreshTimes = [...cache.recordsByTourId.values()].map((record) => record.refreshedAt);
    const lastSyncedAt = [cache.lastSyncedAt, ...refreshTimes].filter(Boolean).sort().at(-1) ?? null;
    store.setState({ ...cache, lastSyncedAt });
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

  function addTourDate({ tour_date }) {
    const { tourDates } = store.getState();
    if (!tourDates.has(tour_date)) store.setState({ tourDates: new Set(tourDates).add(tour_date) });
  }

  function setRecord(record) {
    const { recordsByTourId, deletedTourIds } = store.getState();
    if (deletedTourIds.has(record.tour.id)) return;
    store.setState({
      recordsByTourId: new Map(recordsByTourId).set(record.tour.id, record),
      lastSyncedAt: new Date().toISOString(),
    });
    addTourDate(record.tour);
  }

  async function storeDelta(delta) {
    const refreshedAt = new Date().toISOString();
    const cachedRecord = getRecord(delta.tour.id);
    setRecord(mergeDelta(cachedRecord ?? createTourRecord(delta.tour, refreshedAt), delta, refreshedAt));
    if (delta.tour.version !== cachedRecord?.cursor) await persistRecord(delta.tour.id);
  }

  /** Rows of an uncached tour are dropped, because a partial record would look like a complete one. */
  async function storeRows(tourId, rows) {
    const record = getRecord(tourId);
    if (!record) return;
    setRecord(mergeRows(record, rows));
    await persistRecord(tourId);
  }

  async function storeNewTour(tour) {
    if (!getRecord(tour.id)) setRecord(createTourRecord(tour, new Date().toISOString()));
    await storeRows(tour.id, { tour });
  }

  /** `previousDates` are those that a moved or deleted tour has left. */
  function removeEmptyTourDates(previousDates) {
    const cache = store.getState();
    const emptyDates = previousDates.filter(
      (date) => cache.tourListsByDate.has(date) && selectToursOnDate(cache, date).length === 0,
    );
    if (emptyDates.length === 0) return;
    store.setState({ tourDates: new Set([...cache.tourDates].filter((date) => !emptyDates.includes(date))) });
  }

  function setSummaries(pushedTours) {
    const cache = store.getState();
    const tours = pushedTours.filter((tour) => !cache.deletedTourIds.has(tour.id));
    const toursById = new Map(tours.map((tour) => [tour.id, tour]));
    const movedTours = listCachedTours(cache).filter(
      ({ id, tour_date }) => toursById.has(id) && toursById.get(id).tour_date !== tour_date,
    );
    store.setState({ summariesByTourId: new Map([...cache.summariesByTourId, ...toursById]) });
    tours.forEach(addTourDate);
    removeEmptyTourDates(movedTours.map((tour) => tour.tour_date));
  }

  async function removeTour(tourId) {
    const cache = store.getState();
    const tour = findTour(tourId);
    store.setState({ ...omitTour(cache, tourId), deletedTourIds: new Set(cache.deletedTourIds).add(tourId) });
    if (tour) removeEmptyTourDates([tour.tour_date]);
    await persistRecord(tourId);
    if (isTourListed(cache, tourId)) await persistTourLists();
  }

  /** Replaces every cached copy of the tour with its whole `delta`, even copies of a higher version. */
  async function replaceTour(delta) {
    const tourId = delta.tour.id;
    const refreshedAt = new Date().toISOString();
    const cache = omitTour(store.getState(), tourId);
    cache.recordsByTourId.set(
      tourId,
      mergeDelta(createTourRecord(delta.tour, refreshedAt), delta, refreshedAt),
    );
    store.setState(cache);
    // The stored record goes first, so that a crash cannot mix its pages with the new ones.
    await runWrite(() => cacheStorage.removeTourRecord(tourId));
    await persistRecord(tourId);
    await persistTourLists();
  }

  /** Replaces the dates with tours from `startDate` to `endDate`, inclusive. */
  async function storeTourDates(startDate, endDate, datesInRange) {
    const otherDates = [...store.getState().tourDates].filter((date) => date < startDate || date > endDate);
    store.setState({
      tourDates: new Set([...otherDates, ...datesInRange]),
      lastSyncedAt: new Date().toISOString(),
    });
    await persistTourLists();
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
    setSummaries,
    removeTour,
    replaceTour,
    storeTourDates,
    storeTourList,
    retryFailedWrites,
    closeStore,
  };
}
