import { isEmptyBody, isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStaffApi(sendRequest) {
  return {
    /** @type {() => Promise<Schemas['StaffAccount'][]>} */
    listStaffUsers: () => sendRequest('GET', '/staff', { isExpectedBody: Array.isArray }),

    /** @type {(data: Schemas['StaffCreate']) => Promise<Schemas['StaffAccount']>} */
    inviteStaffUser: (data) => sendRequest('POST', '/staff', { data, isExpectedBody: isRow }),

    /** @type {(userId: string, data: Schemas['StaffUpdate']) => Promise<Schemas['StaffAccount']>} */
    updateStaffUser: (userId, data) =>
      sendRequest('PATCH', `/staff/${userId}`, { data, isExpectedBody: isRow }),

    deleteInvitedUser: (userId) => sendRequest('DELETE', `/staff/${userId}`, { isExpectedBody: isEmptyBody }),

    /** @type {(userId: string, data: Schemas['InvitationCreate']) => Promise<Schemas['StaffAccount']>} */
    createInvitation: (userId, data) =>
      sendRequest('POST', `/staff/${userId}/invitation`, { data, isExpectedBody: isRow }),

    revokeStaffDevices: (userId) =>
      sendRequest('POST', `/staff/${userId}/revoke-devices`, { isExpectedBody: isEmptyBody }),
  };
}
