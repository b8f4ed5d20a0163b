import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../api/client';
import { AppError } from '../domain/errors';
import { tryPasswords } from '../domain/passwordRetry';
import { logError } from '../logging/logger';
import { readInactiveQueues } from '../storage/inactiveQueues';
import { ACCOUNT_KEY, SESSION_KEY_PREFIX } from '../storage/recordKeys';
import { ACCOUNT_SCHEMA } from '../storage/recordSchemas';
import { promptForExistingPasskey } from './passkeys';
import { getOptionalPosition } from './position';
import { openSession } from './session';

/** Starts, restores and ends sessions. Only a server response or sign-out ends one. */
export function createSessionManager({ apiUrl, tokenStore, storage, preferencesStore, deleteSharedFiles }) {
  // `session` outlives the status 'signed_in', because screens and sheets render while they animate out.
  const sessionStore = createStore(() => ({
    status: 'loading',
    session: null,
    endReason: null,
    inactiveQueues: [],
  }));
  const authApi = createApiClient({ apiUrl }).auth;
  const mutex = new Mutex();
  let currentToken = null;
  let closeCurrentSession = null;

  function reportTokenStoreError(cause) {
    storage.reportError(
      new AppError('token_store_failed', `token store failed: ${cause.message}`, { cause }),
    );
  }

  async function getPosition(userId) {
    return preferencesStore.getState().locationUserIds.includes(userId) ? getOptionalPosition() : null;
  }

  async function startSession(token, account) {
    const { deviceId } = preferencesStore.getState();
    const onSessionEnd = (endReason) => endSession(token, endReason);
    const { session, closeSession } = await openSession({
      apiUrl,
      token,
      account,
      deviceId,
      storage,
      getPosition: () => getPosition(account.user.id),
      onSessionEnd,
    });
    const inactiveQueues = await readInactiveQueues(storage, account.user.id);
    currentToken = token;
    closeCurrentSession = closeSession;
    sessionStore.setState({ status: 'signed_in', session, endReason: null, inactiveQueues });
  }

  async function setSignedOut(endReason) {
    const inactiveQueues = await readInactiveQueues(storage, null);
    sessionStore.setState({ status: 'signed_out', endReason, inactiveQueues });
  }

  /** Queues are stored outside the session's records and stay. */
  async function deleteSessionData() {
    await tokenStore.deleteToken().catch(reportTokenStoreError);
    await deleteSharedFiles().catch((error) => logError('deleteSharedFiles', error));
    await Promise.all((await storage.listKeys(SESSION_KEY_PREFIX)).map(storage.removeRecord));
  }

  function endSession(token, endReason) {
    return mutex.runExclusive(async () => {
      if (token !== currentToken) return;
      currentToken = null;
      await closeCurrentSession();
      await deleteSessionData().catch(storage.reportError);
      await setSignedOut(endReason);
    });
  }

  async function startStoredSession() {
    const [token, account] = await Promise.all([
      tokenStore.readToken().catch(reportTokenStoreError),
      storage.readOptionalRecord(ACCOUNT_KEY, ACCOUNT_SCHEMA),
      preferencesStore.loadPreferences(),
    ]);
    if (token && account) await startSession(token, account);
    else await setSignedOut(sessionStore.getState().endReason);
  }

  /** Keeps a running session, and needs no network. It always ends the status 'loading', which shows the splash. */
  function restoreSession() {
    return mutex.runExclusive(async () => {
      try {
        if (!currentToken) await startStoredSession();
      } catch (error) {
        logError('restoreSession', error);
        sessionStore.setState({ status: 'signed_out', endReason: 'restore_failed' });
      }
    });
  }

  /** `sendCredentials` is one of the sign-in functions of `authApi`. */
  async function signIn(sendCredentials, credentials) {
    const { deviceId } = preferencesStore.getState();
    const { token, user, partner } = await sendCredentials({ ...credentials, device_id: deviceId });

    await mutex.runExclusive(async () => {
      if (currentToken) return;
      // The deletion must succeed first, or this token could open another user's account and queue.
      await deleteSessionData();
      await tokenStore
        .writeToken(token)
        .then(() => storage.writeOptionalRecord(ACCOUNT_KEY, { user, partner }), reportTokenStoreError);
      await preferencesStore.updatePreferences({ partnerCode: partner.code });
      await startSession(token, { user, partner });
    });
  }

  function signInWithPassword(credentials) {
    return signIn(authApi.signInWithPassword, credentials);
  }

  /** A request whose response was lost has redeemed the code, and set one of `unconfirmedPasswords`. */
  function sendActivation(request, unconfirmedPasswords) {
    const passwords = [request.password, ...unconfirmedPasswords];
    return tryPasswords(passwords, 'invalid_credentials', async (password) => {
      const response = await authApi.activateAccount({ ...request, password });
      if (password !== request.password) {
        const { auth } = createApiClient({ apiUrl, token: response.token });
        await auth.changePassword({ current_password: password, new_password: request.password });
      }
      return response;
    });
  }

  function activateAccount(credentials, unconfirmedPasswords = []) {
    return signIn((request) => sendActivation(request, unconfirmedPasswords), credentials);
  }

  async function signInWithPasskey() {
    const { challenge_id, options } = await authApi.createSignInChallenge();
    const credential = await promptForExistingPasskey(options);
    if (!credential) return;

    try {
      await signIn(authApi.signInWithPasskey, { challenge_id, credential });
    } catch (cause) {
      if (cause.code !== 'invalid_credentials') throw cause;
      // The system keeps offering a passkey after the server has deleted it.
      throw new AppError('passkey_rejected', cause.message, { cause });
    }
  }

  /** Works offline: the server's session then lasts until it expires, and its token is gone from the device. */
  async function signOut() {
    if (!currentToken) return;
    createApiClient({ apiUrl, token: currentToken })
      .auth.signOut()
      .catch((error) => logError('signOut', error));
    await endSession(currentToken, null);
  }

  /** Stops the session's timers, requests and writes. Its stored data stays for `restoreSession`. */
  async function suspendSession() {
    await closeCurrentSession?.();
  }

  return {
    sessionStore,
    restoreSession,
    suspendSession,
    signInWithPassword,
    activateAccount,
    signInWithPasskey,
    signOut,
  };
}
