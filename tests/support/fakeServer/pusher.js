import { findRow } from './database';
import { getTourDelta } from './routes/tours';

/** Returns the function that turns a published message into pushes. Unlike the server, it has no intervals. */
export function createPusher(database, { broadcastMessage }) {
  const pushedVersionByTourId = new Map();

  function pushDelta(tour_id) {
    const tour = findRow(database.tours, tour_id);
    if (!tour) return;
    const from_version = pushedVersionByTourId.get(tour_id) ?? tour.version;
    const delta = getTourDelta(database, { params: { tour_id }, query: { since_version: from_version } });
    broadcastMessage({ type: 'tour_delta', from_version, to_version: tour.version, delta }, tour_id);
    pushedVersionByTourId.set(tour_id, tour.version);
  }

  function pushSummary(tourId) {
    const tour = findRow(database.tours, tourId);
    broadcastMessage({
      type: 'tours_changed',
      tours: tour ? [tour] : [],
      deleted_tour_ids: tour ? [] : [tourId],
    });
  }

  return async function publishMessage(message) {
    if (!message.tour_id) {
      broadcastMessage(message);
      return;
    }
    // The tour is read after the caller has completed its change, as after a commit.
    await Promise.resolve();
    pushDelta(message.tour_id);
    if (message.type === 'tour_changed') pushSummary(message.tour_id);
  };
}
