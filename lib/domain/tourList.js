import { applyPendingActions } from './pendingActions';
import { calculateTotals } from './totals';
import { mergeRowsById } from './tourRecord';

function compareByDeparture(left, right) {
  return Date.parse(left.departure_at) - Date.parse(right.departure_at) || (left.name < right.name ? -1 : 1);
}

/** Returns each cached tour once, in its newest known version. A moved tour can be in two lists. */
export function listCachedTours({ tourListsByDate, summariesByTourId, recordsByTourId }) {
  const listedTours = [...tourListsByDate.values()].flatMap((tourList) => tourList.tours);
  const recordTours = [...recordsByTourId.values()].map((record) => record.tour);
  return mergeRowsById([], [...listedTours, ...summariesByTourId.values(), ...recordTours]);
}

export function isTourListed({ tourListsByDate }, tourId) {
  return [...tourListsByDate.values()].some(({ tours }) => tours.some((tour) => tour.id === tourId));
}

/** Returns new maps of the tour cache, without any copy of the tour. */
export function omitTour({ tourListsByDate, summariesByTourId, recordsByTourId }, tourId) {
  const omitEntry = (rowsByTourId) => new Map([...rowsByTourId].filter(([id]) => id !== tourId));
  return {
    tourListsByDate: new Map(
      [...tourListsByDate].map(([date, tourList]) => [
        date,
        { ...tourList, tours: tourList.tours.filter((tour) => tour.id !== tourId) },
      ]),
    ),
    summariesByTourId: omitEntry(summariesByTourId),
    recordsByTourId: omitEntry(recordsByTourId),
  };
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

export function isOverdue(tour, nowMs) {
  return tour.status === 'open' && Date.parse(tour.departure_at) <= nowMs;
}

/**
 * Returns the totals of the cached guests with `pendingActions`, or the tour's own when they are newer and
 * include this device's changes. `record` is undefined while the guests are not cached.
 */
export function calculateTourTotals(tour, record, pendingActions) {
  if (!record) return tour.totals;
  const guests = applyPendingActions(record.guests, pendingActions);
  const isTourNewer =
    tour.version > record.cursor &&
    guests.every((guest) => !guest.isPending && guest.version <= tour.version);
  return isTourNewer ? tour.totals : calculateTotals(guests);
}

/** Sums the people of `tours`. */
export function calculateDayTotals(tours, { recordsByTourId, pendingActions }) {
  const dayTotals = { pax_checked_in: 0, pax_expected: 0 };
  for (const tour of tours) {
    const totals = calculateTourTotals(tour, recordsByTourId.get(tour.id), pendingActions);
    dayTotals.pax_checked_in += totals.pax_checked_in;
    dayTotals.pax_expected += totals.pax_expected;
  }
  return dayTotals;
}

export function findNextTourDate(tourDates, date) {
  return [...tourDates].sort().find((tourDate) => tourDate > date) ?? null;
}
