import { AppError } from '../domain/errors';

export function createExportCommands({ api, flushAllActions }) {
  /** `query` is `{ tour_id }` or `{ start_date, end_date }`. The file must include this phone's own changes. */
  async function downloadWorkbook(query, onProgress) {
    const unsentActions = await flushAllActions();
    if (unsentActions.some((action) => !query.tour_id || action.payload.tour_id === query.tour_id)) {
      throw new AppError('actions_pending', `the queue holds ${unsentActions.length} pending actions`);
    }
    return api.exports.downloadWorkbook(query, onProgress);
  }

  return { downloadWorkbook };
}
