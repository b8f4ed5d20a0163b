/** Returns the function that sends one write for a tour and brings the tour cache up to date with it. */
export function createTourCommandRunner({ tourStore, refreshTour, runInBackground }) {
  /** `sendCommand` resolves to the rows that the write changed. */
  return async function runTourCommand(tourId, sendCommand) {
    try {
      await tourStore.storeRows(tourId, await sendCommand());
      runInBackground(refreshTour(tourId));
    } catch (error) {
      // A refusal is explained from current data, so it waits for the delta. After a network error the
      // write may still have been committed, which the delta reveals if it gets through.
      const refresh = runInBackground(refreshTour(tourId));
      if (error.code !== 'network_unavailable') await refresh;
      throw error;
    }
  };
}
