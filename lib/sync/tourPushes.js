import { isPrefetchedTour } from '../domain/prefetch';
import { listCachedTours } from '../domain/tourList';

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

  /** Status events wait for refreshStaleTours. Every other change raises `bookings_version`. */
  async function handleSummaryPush({ tours, deleted_tour_ids }) {
    tourStore.setSummaries(tours);
    const editedTours = tours.filter((tour) => tour.bookings_version > getCursor(tour.id) && isPrefetched(tour));
    await Promise.all([
      ...editedTours.map((tour) => refreshTour(tour.id)),
      ...deleted_tour_ids.map(tourStore.removeTour),
    ]);
  }

  /** Fetches one tour at a time, because no user waits for them. */
  async function refreshStaleTours() {
    for (const tour of listCachedTours(tourStore.getState())) {
      if (tour.version > getCursor(tour.id) && isPrefetched(tour)) await refreshTour(tour.id);
    }
  }

  return { handleDeltaPush, handleSummaryPush, refreshStaleTours };
}
