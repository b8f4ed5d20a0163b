// The server's limit. Any further tour is updated like one that is not on screen.
const MAX_TOUR_COUNT = 80;

/** The tours whose deltas the socket pushes: those that a screen shows, and those with an alert. */
export function createTourSubscriptions({ queueStore, onChange }) {
  const screenSubscriptions = new Set();

  function reportTourIds() {
    // An alert states its guest's current status, and clears itself when that changes.
    const alertTourIds = queueStore.getState().alerts.map((alert) => alert.tour_id);
    // Shorter lists come first, so that a search across a day cannot displace the open tour.
    const screenTourIds = [...screenSubscriptions]
      .map(({ tourIds }) => tourIds)
      .sort((left, right) => left.length - right.length)
      .flat();
    onChange([...new Set([...screenTourIds, ...alertTourIds])].slice(0, MAX_TOUR_COUNT).sort());
  }

  /** Returns the function that ends this subscription. */
  function subscribeToTours(tourIds) {
    const subscription = { tourIds };
    screenSubscriptions.add(subscription);
    reportTourIds();

    return function unsubscribeFromTours() {
      screenSubscriptions.delete(subscription);
      reportTourIds();
    };
  }

  queueStore.subscribe(reportTourIds);
  reportTourIds();
  return { subscribeToTours };
}
