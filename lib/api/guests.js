import { isEmptyBody, isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createGuestsApi(sendRequest) {
  return {
    /** @type {(data: Schemas['GuestCreate']) => Promise<Schemas['Guest']>} */
    createGuest: (data) => sendRequest('POST', '/guests', { data, isExpectedBody: isRow }),

    /** @type {(data: Schemas['GuestBatchCreate']) => Promise<Schemas['Guest'][]>} */
    createGuests: (data) => sendRequest('POST', '/guests/batch', { data, isExpectedBody: Array.isArray }),

    /** @type {(guestId: string, data: Schemas['GuestMove']) => Promise<Schemas['Guest']>} */
    moveGuest: (guestId, data) =>
      sendRequest('POST', `/guests/${guestId}/move`, { data, isExpectedBody: isRow }),

    /** @type {(guestId: string, data: Schemas['PassReplace']) => Promise<Schemas['Guest']>} */
    replacePass: (guestId, data) =>
      sendRequest('POST', `/guests/${guestId}/pass`, { data, isExpectedBody: isRow }),

    /** @type {(guestId: string, data: Schemas['GuestUpdate']) => Promise<Schemas['Guest']>} */
    updateGuest: (guestId, data) =>
      sendRequest('PATCH', `/guests/${guestId}`, { data, isExpectedBody: isRow }),

    deleteGuest: (guestId) => sendRequest('DELETE', `/guests/${guestId}`, { isExpectedBody: isEmptyBody }),
  };
}
