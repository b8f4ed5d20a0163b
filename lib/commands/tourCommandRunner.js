import { isSaveUnconfirmed } from '../domain/errors';
import { awaitWithTimeout, FOLLOW_UP_TIMEOUT_MS } from '../domain/timeouts';
import { sendWrite } from './sendWrite';

/** Returns the function that sends one write for a tour and brings the tour cache up to date with it. */
export function createTourCommandRunner({ tourStore, refreshTour, recordTaskFailure }) {
  /**
   * `getChangedRows(response)` returns the rows to cache. After a lost response, `findResult(record)` looks
   * for the write in the refreshed tour record.
   */
  return function runTourCommand(tourId, { sendRequest, getChangedRows, findResult }) {
    /** A refusal is explained from current data, so it waits for the delta. */
    async function refreshAndRethrow(error) {
      if (!isSaveUnconfirmed(error)) {
        await awaitWithTimeout(refreshTour(tourId), FOLLOW_UP_TIMEOUT_MS).catch(recordTaskFailure);
      }
      throw error;
    }

    return sendWrite({
      async sendRequest() {
        const response = await sendRequest().catch(refreshAndRethrow);
        await tourStore.storeRows(tourId, getChangedRows(response));
        refreshTour(tourId).catch(recordTaskFailure);
        return response;
      },
      async findSavedResult() {
        await refreshTour(tourId);
        const record = tourStore.getRecord(tourId);
        return record && findResult(record);
      },
    });
  };
}
