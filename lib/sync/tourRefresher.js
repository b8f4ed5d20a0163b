import { shiftDate } from '../domain/calendar';
import { isPrefetchedTour, listPrefetchDates } from '../domain/prefetch';
import { findNextTourDate, selectToursOnDate } from '../domain/tourList';
import { coalesceCallsByKey } from './coalesceCalls';

const CALENDAR_RANGE_DAY_COUNT = 100;
const NEXT_TOUR_SEARCH_DAY_COUNT = 400;

/** Fetches tour lists and calendar ranges into the tour cache, with the deltas that a list calls for. */
export function createTourRefresher({
  api,
  tourStore,
  refreshTour,
  getHighestVersion,
  getToday,
  recordTaskFailure,
}) {
  function isDeltaNeeded(tour, listedTours) {
    const listedTour = listedTours.find(({ id }) => id === tour.id);
    // The delta tells a moved tour from a deleted one, and a slow list response from a restored server.
    if (!listedTour || listedTour.version < getHighestVersion(tour.id)) return true;
    const record = tourStore.getRecord(tour.id);
    return record ? tour.version > record.cursor : isPrefetchedTour(tour, getToday());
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
    return Promise.all(listPrefetchDates(getToday()).map((date) => refreshDate(date)));
  }

  return { refreshDate, refreshDateWithGuests, refreshCalendar, refreshNextTourDate, prefetchTours };
}
