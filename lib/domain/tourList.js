import { applyPendingActions } from './pendingActions';
import { calculateTotals } from './totals';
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

export function isOverdue(tour, nowMs) {
  return tour.status === 'open' && Date.parse(tour.departure_at) <= nowMs;
}

/** Sums the people of `tours`. A cached guest list with `pendingActions` is newer than a tour's own totals. */
export function calculateDayTotals(tours, { recordsByTourId, pendingActions }) {
  const dayTotals = { pax_checked_in: 0, pax_expected: 0 };
  for (const tour of tours) {
    const guests = recordsByTourId.get(tour.id)?.guests;
    const totals = guests ? calculateTotals(applyPendingActions(guests, pendingActions)) : tour.totals;
    dayTotals.pax_checked_in += totals.pax_checked_in;
    dayTotals.pax_expected += totals.pax_expected;
  }
  return dayTotals;
}

export function findNextTourDate(tourDates, date) {
  return [...tourDates].sort().find((tourDate) => tourDate > date) ?? null;
}
