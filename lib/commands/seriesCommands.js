import { AppError, ignoreErrorCode } from '../domain/errors';
import { isSameValue } from '../domain/formValues';
import { listSeriesDates } from '../domain/series';
import { awaitWithTimeout, FOLLOW_UP_TIMEOUT_MS } from '../domain/timeouts';
import { convertToTimeZone } from '../domain/timeZone';
import { listCachedTours } from '../domain/tourList';
import { sendWrite } from './sendWrite';

/** Writes to repeating tours. Once a write is known to have arrived, repeating it only reads its result. */
export function createSeriesCommands({
  api,
  accountStore,
  tourStore,
  refreshTour,
  refreshDate,
  syncAll,
  recordTaskFailure,
}) {
  let lastEndDate = null;

  /** Resolves to the stored tours, which an earlier request with other values may have created. */
  async function postSeries(series_id, tours) {
    try {
      return await api.tours.createSeries({ series_id, tours });
    } catch (error) {
      if (error.code !== 'id_conflict') throw error;
      // The earlier request was for a single tour.
      return [(await api.tours.getTourDelta(series_id)).tour];
    }
  }

  /** Resolves to the first stored tour with `tourCount`, and with the repeat fields if its dates match them. */
  function createSeries({ id, tourIds }, { tour_date, weekdays, end_date, ...tourValues }) {
    const repeatValues = { tour_date, weekdays, end_date };
    const dates = listSeriesDates(repeatValues);
    const tours = dates.map((date, index) => ({ ...tourValues, id: tourIds[index], tour_date: date }));

    async function sendRequest() {
      const storedTours = await postSeries(id, tours);
      const [firstTour] = storedTours;
      if (!firstTour) throw new AppError('id_conflict', `every tour of series_id=${id} is deleted`);
      lastEndDate = end_date;
      const { tourListsByDate } = tourStore.getState();
      tourStore.setSummaries(storedTours.filter((tour) => tourListsByDate.has(tour.tour_date)));
      syncAll();

      const storedDates = storedTours.map((tour) => tour.tour_date);
      const { time } = convertToTimeZone(firstTour.departure_at, accountStore.getState().partner.time_zone);
      const series = { ...firstTour, departure_time: time, tourCount: storedTours.length };
      return isSameValue(storedDates, dates) ? { ...series, ...repeatValues } : series;
    }

    async function findSavedResult() {
      const delta = await api.tours.getTourDelta(id).catch(ignoreErrorCode('not_found'));
      return delta && sendRequest();
    }

    return sendWrite({ sendRequest, findSavedResult });
  }

  function refreshCachedDates(seriesId) {
    const cachedTours = listCachedTours(tourStore.getState()).filter((tour) => tour.series_id === seriesId);
    return Promise.all(cachedTours.map((tour) => refreshDate(tour.tour_date)));
  }

  /** deleteSeries without the lookup after a lost response, for use as one step of another command. */
  async function requestSeriesDeletion(tour) {
    const counts = await api.tours.deleteSeries(tour.id);
    await awaitWithTimeout(refreshTour(tour.id), FOLLOW_UP_TIMEOUT_MS).catch(recordTaskFailure);
    if (tour.series_id) refreshCachedDates(tour.series_id).catch(recordTaskFailure);
    syncAll();
    return counts;
  }

  /** Deletes `tour` and the later tours of its series. Resolves to `{ deleted_count, kept_count }`. */
  function deleteSeries(tour) {
    return sendWrite({
      sendRequest: () => requestSeriesDeletion(tour),
      async findSavedResult() {
        await refreshTour(tour.id);
        const record = tourStore.getRecord(tour.id);
        if (!record) return requestSeriesDeletion(tour);
        if (record.guests.length === 0 && record.tour.status === 'open') return null;
        throw new AppError(
          'save_unconfirmed',
          `tour_id=${tour.id} is kept, so it does not show the deletion`,
        );
      },
    });
  }

  return { createSeries, deleteSeries, requestSeriesDeletion, getLastEndDate: () => lastEndDate };
}
