import { isEmptyBody, isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createGuestsApi(sendRequest) {
  return {
    /** @type {(data: Schemas['GuestCreate']) => Promise<Schemas['Guest']>} */
    createGuest: (data) => sendRequest('POST', '/guests', { data, isExpectedBody: isRow }),

    /** @type {(guestId: string, data: Schemas['GuestUpdate']) => Promise<Schemas['Guest']>} */
    updateGuest: (guestId, data) =>
      sendRequest('PATCH', `/guests/${guestId}`, { data, isExpectedBody: isRow }),

    deleteGuest: (guestId) => sendRequest('DELETE', `/guests/${guestId}`, { isExpectedBody: isEmptyBody }),
  };
}
