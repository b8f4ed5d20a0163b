import { isEmptyBody, isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createToursApi(sendRequest) {
  return {
    /** @type {(date: string) => Promise<Schemas['Tour'][]>} */
    listTours: (date) => sendRequest('GET', '/tours', { params: { date }, isExpectedBody: Array.isArray }),

    /** @type {(startDate: string, endDate: string) => Promise<Schemas['CalendarDay'][]>} */
    listCalendarDays: (startDate, endDate) =>
      sendRequest('GET', '/tours/calendar', {
        params: { start_date: startDate, end_date: endDate },
        isExpectedBody: Array.isArray,
      }),

    /**
     * `tourId` is encoded because it can come from a deep link.
     * @type {(tourId: string, sinceVersion?: number, isOpened?: boolean) => Promise<Schemas['TourDelta']>}
     */
    getTourDelta: (tourId, sinceVersion, isOpened) =>
      sendRequest('GET', `/tours/${encodeURIComponent(tourId)}/guests`, {
        params: { since_version: sinceVersion, is_opened: isOpened },
        isExpectedBody: (body) => Boolean(body.tour),
      }),

    /** @type {(data: Schemas['TourCreate']) => Promise<Schemas['Tour']>} */
    createTour: (data) => sendRequest('POST', '/tours', { data, isExpectedBody: isRow }),

    /** @type {(tourId: string, data: Schemas['TourUpdate']) => Promise<Schemas['Tour']>} */
    updateTour: (tourId, data) => sendRequest('PATCH', `/tours/${tourId}`, { data, isExpectedBody: isRow }),

    /** @type {(data: Schemas['SeriesCreate']) => Promise<Schemas['Tour'][]>} */
    createSeries: (data) => sendRequest('POST', '/tours/batch', { data, isExpectedBody: Array.isArray }),

    /** @type {(tourId: string) => Promise<Schemas['SeriesDeletion']>} */
    deleteSeries: (tourId) =>
      sendRequest('DELETE', `/tours/${tourId}/series`, {
        isExpectedBody: (body) => Number.isInteger(body.kept_count),
      }),

    deleteTour: (tourId) => sendRequest('DELETE', `/tours/${tourId}`, { isExpectedBody: isEmptyBody }),
  };
}
