import { rebaseAlert } from '../domain/alerts';
import { coalesceCallsByKey } from './coalesceCalls';

/** Fetches one tour into the tour cache: its delta, or the whole tour after the server has been restored. */
export function createTourFetcher({ api, tourStore, queueStore, recordTaskFailure }) {
  const openedTourIds = new Set();
  const restoredTourIds = new Set();

  /** A server that later reports a lower version has been restored from a backup. */
  function getHighestVersion(tourId) {
    const rows = [
      tourStore.findTour(tourId),
      ...(tourStore.getRecord(tourId)?.guests ?? []),
      ...queueStore.getState().alerts.filter((alert) => alert.tour_id === tourId),
    ];
    return Math.max(...rows.map((row) => row?.version ?? 0));
  }

  async function fetchWholeTour(tourId, isOpened) {
    const delta = await api.tours.getTourDelta(tourId, 0, isOpened);
    await queueStore.updateAlerts((alert) => rebaseAlert(alert, delta));
    await tourStore.replaceTour(delta);
    restoredTourIds.delete(tourId);
    // The replacement has dropped any push or sync response that arrived during its request.
    refreshTour(tourId).catch(recordTaskFailure);
  }

  async function fetchDelta(tourId, isOpened) {
    const highestVersion = getHighestVersion(tourId);
    const delta = await api.tours.getTourDelta(tourId, tourStore.getRecord(tourId)?.cursor, isOpened);
    if (delta.tour.version < highestVersion) await fetchWholeTour(tourId, false);
    else await tourStore.storeDelta(delta);
  }

  const refreshTour = coalesceCallsByKey(async (tourId) => {
    const isOpened = openedTourIds.delete(tourId);
    try {
      if (restoredTourIds.has(tourId)) await fetchWholeTour(tourId, isOpened);
      else await fetchDelta(tourId, isOpened);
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

  function reloadRestoredTour(tourId) {
    restoredTourIds.add(tourId);
    return refreshTour(tourId);
  }

  return { getHighestVersion, refreshTour, refreshOpenedTour, reloadRestoredTour };
}
