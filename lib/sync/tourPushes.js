import { isPrefetchedTour } from '../domain/prefetch';
import { listCachedTours } from '../domain/tourList';

// Without this limit, a device's requests would grow with the number of tours that are boarding.
const MAX_STATUS_REFRESH_TOUR_COUNT = 1;
// Every device receives a summary at the same moment, so a larger delta waits for the device's own timer.
const MAX_IMMEDIATE_ROW_COUNT = 50;

function countBookings({ booked, checked_in, no_show, rejected }) {
  return booked + checked_in + no_show + rejected;
}

/** Applies the socket's pushes to the tour cache, and fetches the rows that they leave out. */
export function createTourPushHandler({ tourStore, refreshTour, getToday }) {
  function getCursor(tourId) {
    return tourStore.getRecord(tourId)?.cursor ?? 0;
  }

  /** The record's own tour counts too, so that the close or move that ends its prefetching is stored. */
  function isPrefetched(tour) {
    const recordTour = tourStore.getRecord(tour.id)?.tour ?? tour;
    return [tour, recordTour].some((candidate) => isPrefetchedTour(candidate, getToday()));
  }

  async function handleDeltaPush({ from_version, to_version, delta }) {
    const cursor = getCursor(delta.tour.id);
    if (cursor < from_version) await refreshTour(delta.tour.id);
    else if (cursor < to_version) await tourStore.storeDelta(delta);
  }

  /** Every change other than a status event raises `bookings_version`. */
  function isEdited(tour) {
    return tour.bookings_version > getCursor(tour.id);
  }

  /** Counts one row per unfetched version, and one per booking for the snapshot of an unfetched close. */
  function estimateRowCount(tour) {
    const hasNewSnapshot = tour.status === 'closed' && tourStore.getRecord(tour.id)?.tour.status !== 'closed';
    return tour.version - getCursor(tour.id) + (hasNewSnapshot ? countBookings(tour.totals) : 0);
  }

  /** A change that this does not fetch waits for refreshStaleTours. */
  async function handleSummaryPush({ tours, deleted_tour_ids }) {
    const editedTours = tours.filter(
      (tour) => isEdited(tour) && isPrefetched(tour) && estimateRowCount(tour) <= MAX_IMMEDIATE_ROW_COUNT,
    );
    tourStore.setSummaries(tours);
    await Promise.all([
      ...editedTours.map((tour) => refreshTour(tour.id)),
      ...deleted_tour_ids.map(tourStore.removeTour),
    ]);
  }

  function compareByRefreshTime(left, right) {
    const getRefreshedAt = (tour) => tourStore.getRecord(tour.id)?.refreshedAt ?? '';
    return getRefreshedAt(left) < getRefreshedAt(right) ? -1 : 1;
  }

  /** Fetches every edited tour and, of the tours with only new status events, the least recently fetched one. */
  async function refreshStaleTours() {
    const staleTours = listCachedTours(tourStore.getState()).filter(
      (tour) => tour.version > getCursor(tour.id) && isPrefetched(tour),
    );
    const boardingTours = staleTours.filter((tour) => !isEdited(tour)).sort(compareByRefreshTime);
    const dueTours = [
      ...staleTours.filter(isEdited),
      ...boardingTours.slice(0, MAX_STATUS_REFRESH_TOUR_COUNT),
    ];
    for (const tour of dueTours) await refreshTour(tour.id);
  }

  return { handleDeltaPush, handleSummaryPush, refreshStaleTours };
}
