/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAuthApi(sendRequest) {
  return {
    /** @type {(data: Schemas['LoginRequest']) => Promise<Schemas['SignInResponse']>} */
    signInWithPassword: (data) => sendRequest('POST', '/auth/login', { data }),

    /** @type {(data: Schemas['ActivateRequest']) => Promise<Schemas['SignInResponse']>} */
    activateAccount: (data) => sendRequest('POST', '/auth/activate', { data }),

    /** @type {() => Promise<Schemas['PasskeyChallenge']>} */
    createSignInChallenge: () => sendRequest('POST', '/auth/passkey/challenge'),

    /** @type {(data: object) => Promise<Schemas['SignInResponse']>} */
    signInWithPasskey: (data) => sendRequest('POST', '/auth/passkey/verify', { data }),

    signOut: () => sendRequest('POST', '/auth/logout'),

    /** @type {() => Promise<Schemas['Account']>} */
    getAccount: () => sendRequest('GET', '/auth/me', { isExpectedBody: (body) => Boolean(body.partner) }),

    /** @type {(data: Schemas['PasswordChange']) => Promise<void>} */
    changePassword: (data) => sendRequest('POST', '/auth/password', { data }),

    /** @type {() => Promise<Schemas['Passkey'][]>} */
    listPasskeys: () => sendRequest('GET', '/auth/passkeys'),

    /** @type {() => Promise<Schemas['PasskeyChallenge']>} */
    createEnrollmentChallenge: () => sendRequest('POST', '/auth/passkeys/options'),

    /** @type {(data: object) => Promise<Schemas['Passkey']>} */
    createPasskey: (data) => sendRequest('POST', '/auth/passkeys', { data }),

    deletePasskey: (passkeyId) => sendRequest('DELETE', `/auth/passkeys/${passkeyId}`),
  };
}
