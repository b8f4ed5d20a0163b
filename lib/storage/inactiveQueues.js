import { logError } from '../logging/logger';
import { getQueueKey, QUEUE_KEY_PREFIX } from './recordKeys';
import { QUEUE_SCHEMA } from './recordSchemas';

/** Unlike readOptionalRecord, it never deletes: only the owner's session handles an unreadable queue. */
function readQueue(storage, key) {
  return storage.readRecord(key, QUEUE_SCHEMA).catch((error) => logError('readInactiveQueue', error));
}

/**
 * Summarizes the non-empty queues of users other than `activeUserId`, as `{ key, owner, actionTourIds }`.
 * A summary has no guest data. `owner` is null when the queue does not record it.
 */
export async function readInactiveQueues(storage, activeUserId) {
  const keys = (await storage.listKeys(QUEUE_KEY_PREFIX).catch(storage.reportError)) ?? [];
  const summaries = [];
  for (const key of keys.filter((queueKey) => queueKey !== getQueueKey(activeUserId))) {
    const queue = await readQueue(storage, key);
    if (!queue?.actions.length) continue;
    summaries.push({
      key,
      owner: queue.owner,
      actionTourIds: queue.actions.map((action) => action.payload.tour_id),
    });
  }
  return summaries;
}
