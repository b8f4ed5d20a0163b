// Small enough to upload within the timeout on a weak signal.
const TARGET_BATCH_SIZE = 100;
// The server's limit.
const MAX_BATCH_SIZE = 500;

/** Groups `actions` into one action sequence per guest, ordered by their first actions. */
export function groupIntoSequences(actions) {
  const sequenceByGuestId = new Map();
  for (const action of actions) {
    const { guest_id } = action.payload;
    if (!sequenceByGuestId.has(guest_id)) sequenceByGuestId.set(guest_id, []);
    sequenceByGuestId.get(guest_id).push(action);
  }
  return [...sequenceByGuestId.values()];
}

/** Returns the lengths, ascending, of the prefixes of `actions` that split no guest's actions. */
function listPrefixLengths(actions) {
  const lastIndexByGuestId = new Map(actions.map((action, index) => [action.payload.guest_id, index]));
  const prefixLengths = [];
  let requiredIndex = 0;
  for (const [index, action] of actions.entries()) {
    requiredIndex = Math.max(requiredIndex, lastIndexByGuestId.get(action.payload.guest_id));
    if (requiredIndex === index) prefixLengths.push(index + 1);
  }
  return prefixLengths;
}

/**
 * Selects the next batch: a prefix of the queue without a deferred action. It splits no guest's actions,
 * because the server recognizes a change and its Undo as one write only within one request.
 */
export function selectSyncBatch(actions, isDeferred) {
  const deferredIndex = actions.findIndex(isDeferred);
  const sendableCount = deferredIndex === -1 ? actions.length : deferredIndex;
  const sendableLengths = listPrefixLengths(actions).filter((length) => length <= sendableCount);
  if (sendableLengths.length === 0) return [];

  const allowedLengths = sendableLengths.filter((length) => length <= MAX_BATCH_SIZE);
  // Interleaved sequences can exceed the limit together. Guests are independent, so the first is sent alone.
  if (allowedLengths.length === 0) return groupIntoSequences(actions)[0].slice(0, MAX_BATCH_SIZE);

  const batchSize = allowedLengths.find((length) => length >= TARGET_BATCH_SIZE) ?? allowedLengths.at(-1);
  return actions.slice(0, batchSize);
}
