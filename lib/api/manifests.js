import { isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createManifestsApi(sendRequest) {
  return {
    /** @type {(tourId: string, data: Schemas['CloseRequest']) => Promise<Schemas['Manifest']>} */
    closeTour: (tourId, data) =>
      sendRequest('POST', `/tours/${tourId}/close`, { data, isExpectedBody: isRow }),

    /** @type {(tourId: string, data: Schemas['ReopenRequest']) => Promise<Schemas['Tour']>} */
    reopenTour: (tourId, data) =>
      sendRequest('POST', `/tours/${tourId}/reopen`, { data, isExpectedBody: isRow }),

    /** @type {(tourId: string) => Promise<Schemas['TourDevice'][]>} */
    listTourDevices: (tourId) =>
      sendRequest('GET', `/tours/${tourId}/devices`, { isExpectedBody: Array.isArray }),

    /** @type {(tourId: string, data: Schemas['ResolveRequest']) => Promise<Schemas['Tour']>} */
    resolveLateChanges: (tourId, data) =>
      sendRequest('POST', `/tours/${tourId}/late-changes/resolve`, { data, isExpectedBody: isRow }),

    /** @type {(manifestId: string, data: Schemas['OverrideNoteCreate']) => Promise<Schemas['OverrideNote']>} */
    createOverrideNote: (manifestId, data) =>
      sendRequest('POST', `/manifests/${manifestId}/notes`, { data, isExpectedBody: isRow }),
  };
}
