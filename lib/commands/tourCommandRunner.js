/** Returns the function that sends one write for a tour and brings the tour cache up to date with it. */
export function createTourCommandRunner({ tourStore, refreshTour, recordTaskFailure }) {
  /** `sendCommand` resolves to the rows that the write changed. */
  return async function runTourCommand(tourId, sendCommand) {
    try {
      await tourStore.storeRows(tourId, await sendCommand());
      refreshTour(tourId).catch(recordTaskFailure);
    } catch (error) {
      // A refusal is explained from current data, so it waits for the delta. After a network error the
      // write may still have been committed, which a successful delta request reveals.
      const refresh = refreshTour(tourId).catch(recordTaskFailure);
      if (error.code !== 'network_unavailable') await refresh;
      throw error;
    }
  };
}
