/** @typedef {import('./schema').components['schemas']} Schemas */

const BATCH_TIMEOUT_MS = 15_000;

/** @returns {Schemas['SyncAction']} */
function omitDeviceFields({ client_event_id, kind, created_at, payload }) {
  return { client_event_id, kind, created_at, payload };
}

function hasResultForEach(body, pendingActions) {
  return pendingActions.every(
    (action, index) => body.results?.[index]?.client_event_id === action.client_event_id,
  );
}

export function createSyncApi(sendRequest) {
  return {
    /** @type {(pendingActions: object[]) => Promise<Schemas['SyncResponse']>} */
    syncActions: (pendingActions) =>
      sendRequest('POST', '/sync', {
        data: { sent_at: new Date().toISOString(), actions: pendingActions.map(omitDeviceFields) },
        isExpectedBody: (body) => hasResultForEach(body, pendingActions),
        isSave: false,
        idleTimeoutMs: BATCH_TIMEOUT_MS,
      }),

    /** @type {() => Promise<Schemas['ConflictNotice'][]>} */
    listConflictNotices: () => sendRequest('GET', '/conflict-notices', { isExpectedBody: Array.isArray }),

    deleteConflictNotice: (noticeId) => sendRequest('DELETE', `/conflict-notices/${noticeId}`),
  };
}
