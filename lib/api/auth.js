import { isAccount, isEmptyBody, isRow } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAuthApi(sendRequest) {
  return {
    /** @type {(data: Schemas['LoginRequest']) => Promise<Schemas['SignInResponse']>} */
    signInWithPassword: (data) =>
      sendRequest('POST', '/auth/login', { data, isExpectedBody: isAccount, isSave: false }),

    /** @type {(data: Schemas['ActivateRequest']) => Promise<Schemas['SignInResponse']>} */
    activateAccount: (data) => sendRequest('POST', '/auth/activate', { data, isExpectedBody: isAccount }),

    /** @type {() => Promise<Schemas['PasskeyChallenge']>} */
    createSignInChallenge: () => sendRequest('POST', '/auth/passkey/challenge', { isSave: false }),

    /** @type {(data: object) => Promise<Schemas['SignInResponse']>} */
    signInWithPasskey: (data) =>
      sendRequest('POST', '/auth/passkey/verify', { data, isExpectedBody: isAccount, isSave: false }),

    signOut: () => sendRequest('POST', '/auth/logout'),

    /** @type {() => Promise<Schemas['Account']>} */
    getAccount: () => sendRequest('GET', '/auth/me', { isExpectedBody: isAccount }),

    /** @type {(data: Schemas['PasswordChange']) => Promise<void>} */
    changePassword: (data) => sendRequest('POST', '/auth/password', { data, isExpectedBody: isEmptyBody }),

    revokeOtherDevices: () => sendRequest('POST', '/auth/revoke-devices', { isExpectedBody: isEmptyBody }),

    /** @type {() => Promise<Schemas['Passkey'][]>} */
    listPasskeys: () => sendRequest('GET', '/auth/passkeys', { isExpectedBody: Array.isArray }),

    /** @type {() => Promise<Schemas['PasskeyChallenge']>} */
    createEnrollmentChallenge: () => sendRequest('POST', '/auth/passkeys/options', { isSave: false }),

    /** @type {(data: object) => Promise<Schemas['Passkey']>} */
    createPasskey: (data) => sendRequest('POST', '/auth/passkeys', { data, isExpectedBody: isRow }),

    deletePasskey: (passkeyId) =>
      sendRequest('DELETE', `/auth/passkeys/${passkeyId}`, { isExpectedBody: isEmptyBody }),
  };
}
