import { mergeRowsById } from './tourRecord';

function compareByDeparture(left, right) {
  return Date.parse(left.departure_at) - Date.parse(right.departure_at) || (left.name < right.name ? -1 : 1);
}

/** Returns each cached tour once, in its newest known version. A moved tour can be in two lists. */
export function listCachedTours({ tourListsByDate, recordsByTourId }) {
  const listedTours = [...tourListsByDate.values()].flatMap((tourList) => tourList.tours);
  const recordTours = [...recordsByTourId.values()].map((record) => record.tour);
  return mergeRowsById([], [...listedTours, ...recordTours]);
}

/** Returns the cached tours of `date` by departure time. */
export function selectToursOnDate(tourCache, date) {
  return listCachedTours(tourCache)
    .filter((tour) => tour.tour_date === date)
    .sort(compareByDeparture);
}

export function findNextDeparture(tours, nowMs) {
  return tours.find((tour) => tour.status === 'open' && Date.parse(tour.departure_at) > nowMs) ?? null;
}

export function findNextTourDate(tourDates, date) {
  return [...tourDates].sort().find((tourDate) => tourDate > date) ?? null;
}
