/** Returns the function that sends every create request of a session. */
export function createRowInserter() {
  const submittedIds = new Set();

  /**
   * A repeated request with the same `id` returns the row of the first one, whose response may have been lost.
   * The form may have been edited since, so a retry passes that row to `reconcileRow`.
   */
  return async function insertRow({ id, sendCreate, reconcileRow }) {
    const isRetry = submittedIds.has(id);
    submittedIds.add(id);
    const row = await sendCreate();
    return isRetry ? reconcileRow(row) : row;
  };
}
