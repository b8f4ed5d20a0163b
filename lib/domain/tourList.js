import { mergeRowsById } from './tourRecord';

function compareByDeparture(left, right) {
  return Date.parse(left.departure_at) - Date.parse(right.departure_at) || (left.name < right.name ? -1 : 1);
}

/** Returns the cached tours of `date` by departure time, each in its newest known version. */
export function selectToursOnDate({ tourListsByDate, recordsByTourId }, date) {
  const recordTours = [...recordsByTourId.values()].map((record) => record.tour);
  return mergeRowsById(tourListsByDate.get(date)?.tours ?? [], recordTours)
    .filter((tour) => tour.tour_date === date)
    .sort(compareByDeparture);
}

export function findNextDeparture(tours, nowMs) {
  return tours.find((tour) => tour.status === 'open' && Date.parse(tour.departure_at) > nowMs) ?? null;
}

export function findNextTourDate(tourDates, date) {
  return [...tourDates].sort().find((tourDate) => tourDate > date) ?? null;
}
