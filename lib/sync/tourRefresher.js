import { shiftDate } from '../domain/calendar';
import { findNextTourDate, selectToursOnDate } from '../domain/tourList';
import { coalesceCallsByKey } from './coalesceCalls';

const CALENDAR_RANGE_DAY_COUNT = 100;
const NEXT_TOUR_SEARCH_DAY_COUNT = 400;

/** Fetches tour lists, deltas and calendar ranges into the tour cache. */
export function createTourRefresher({ api, tourStore, getToday, recordTaskFailure }) {
  const openedTourIds = new Set();
  const requestedTourIds = new Set();

  const refreshTour = coalesceCallsByKey(async (tourId) => {
    const isOpened = openedTourIds.has(tourId);
    openedTourIds.delete(tourId);
    requestedTourIds.add(tourId);
    try {
      await tourStore.storeDelta(
        await api.tours.getTourDelta(tourId, tourStore.getRecord(tourId)?.cursor, isOpened),
      );
    } catch (error) {
      // invalid_input means a malformed tourId from a deep link.
      if (error.code !== 'not_found' && error.code !== 'invalid_input') throw error;
      await tourStore.removeTour(tourId);
    }
  });

  /** Also reports that the user has the tour on screen, so that Close manifest can name this device. */
  function refreshOpenedTour(tourId) {
    openedTourIds.add(tourId);
    return refreshTour(tourId);
  }

  function listPrefetchDates() {
    const today = getToday();
    return [today, shiftDate(today, 1), shiftDate(today, -1)];
  }

  function isPrefetchedTour(tour) {
    const isFinished = tour.tour_date < getToday() && tour.status === 'closed';
    return listPrefetchDates().includes(tour.tour_date) && !isFinished;
  }

  function isDeltaNeeded(tour, listedTours) {
    const record = tourStore.getRecord(tour.id);
    if (!record) return isPrefetchedTour(tour);
    // A cached tour that left the list was moved or deleted, and its delta distinguishes the two.
    return tour.version > record.cursor || !listedTours.some((listedTour) => listedTour.id === tour.id);
  }

  const refreshDate = coalesceCallsByKey(async (date) => {
    const listedTours = await api.tours.listTours(date);
    await tourStore.storeTourList(date, listedTours);

    const staleTours = selectToursOnDate(tourStore.getState(), date).filter((tour) =>
      isDeltaNeeded(tour, listedTours),
    );
    await Promise.all(staleTours.map((tour) => refreshTour(tour.id).catch(recordTaskFailure)));
  });

  const refreshCalendar = coalesceCallsByKey(async (startDate) => {
    const endDate = shiftDate(startDate, CALENDAR_RANGE_DAY_COUNT - 1);
    const tourDates = (await api.tours.listCalendarDays(startDate, endDate)).map((day) => day.tour_date);
    await tourStore.storeTourDates(startDate, endDate, tourDates);
  });

  /** Fetches calendar ranges from `date` on, until one of them has a later tour. */
  async function refreshNextTourDate(date) {
    for (let dayOffset = 0; dayOffset < NEXT_TOUR_SEARCH_DAY_COUNT; dayOffset += CALENDAR_RANGE_DAY_COUNT) {
      await refreshCalendar(shiftDate(date, dayOffset));
      const nextDate = findNextTourDate(tourStore.getState().tourDates, date);
      if (nextDate && nextDate < shiftDate(date, dayOffset + CALENDAR_RANGE_DAY_COUNT)) return;
    }
  }

  async function refreshDateWithGuests(date) {
    await refreshDate(date);
    const uncachedTours = selectToursOnDate(tourStore.getState(), date).filter(
      (tour) => !tourStore.getRecord(tour.id),
    );
    await Promise.all(uncachedTours.map((tour) => refreshTour(tour.id)));
  }

  function prefetchTours() {
    return Promise.all(listPrefetchDates().map((date) => refreshDate(date)));
  }

  async function handleTourChanged({ tour_id, tour_date, version }) {
    const previousRecord = tourStore.getRecord(tour_id);
    // A first delta that is still in flight can predate the change.
    const isStale = previousRecord ? version > previousRecord.cursor : requestedTourIds.has(tour_id);
    if (isStale) await refreshTour(tour_id);

    const isListCurrent = [previousRecord, tourStore.getRecord(tour_id)].every(
      (record) => record?.tour.tour_date === tour_date,
    );
    if (!isListCurrent) await refreshDate(tour_date);
  }

  return {
    refreshTour,
    refreshOpenedTour,
    refreshDate,
    refreshDateWithGuests,
    refreshCalendar,
    refreshNextTourDate,
    prefetchTours,
    handleTourChanged,
  };
}
