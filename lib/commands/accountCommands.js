import { shallow } from 'zustand/vanilla/shallow';

import { ignoreErrorCode, isSaveUnconfirmed } from '../domain/errors';
import { hasValues } from '../domain/formValues';
import { tryPasswords } from '../domain/passwordRetry';
import { ACCOUNT_KEY } from '../storage/recordKeys';
import { coalesceCalls } from '../sync/coalesceCalls';
import { sendWrite } from './sendWrite';

/** Reads and writes of the signed-in user's own account and passkeys. They need the network. */
export function createAccountCommands({
  api,
  storage,
  accountStore,
  passkeyStore,
  promptForNewPasskey,
  recordTaskFailure,
}) {
  // The system refuses to create a second passkey for the account, so a retry resends this request.
  let unconfirmedEnrollment = null;

  const refreshAccount = coalesceCalls(async () => {
    const { user, partner } = await api.auth.getAccount();
    const cachedAccount = accountStore.getState();
    if (shallow(user, cachedAccount.user) && shallow(partner, cachedAccount.partner)) return;
    accountStore.setState({ user, partner });
    await storage.writeOptionalRecord(ACCOUNT_KEY, { user, partner });
  });

  const refreshPasskeys = coalesceCalls(async () => passkeyStore.replaceRows(await api.auth.listPasskeys()));

  /** A supervisor's change of their own role or access. */
  function updateOwnAccount(changes) {
    return sendWrite({
      async sendRequest() {
        const update = api.staff.updateStaffUser(accountStore.getState().user.id, changes);
        // permission_denied means that the user already is a guide.
        await (changes.role === 'guide' ? update.catch(ignoreErrorCode('permission_denied')) : update);
        // Applies the change on this phone even while the WebSocket is down.
        await refreshAccount().catch(recordTaskFailure);
      },
      async findSavedResult() {
        await refreshAccount();
        return hasValues(accountStore.getState().user, changes);
      },
    });
  }

  function sendEnrollment({ request, previousPasskeyIds }) {
    return sendWrite({
      async sendRequest() {
        const passkey = await api.auth.createPasskey(request).catch((error) => {
          if (!isSaveUnconfirmed(error)) unconfirmedEnrollment = null;
          throw error;
        });
        unconfirmedEnrollment = null;
        passkeyStore.upsertRow(passkey);
        // Android's prompt pauses the app. The refresh on resume can still deliver the list without this passkey.
        refreshPasskeys().catch(recordTaskFailure);
        return passkey;
      },
      async findSavedResult() {
        await refreshPasskeys();
        const passkey = passkeyStore.getState().rows.find(({ id }) => !previousPasskeyIds.includes(id));
        if (passkey) unconfirmedEnrollment = null;
        return passkey;
      },
    });
  }

  /** Resolves to the stored passkey, or to null when the user cancels the system's prompt. */
  async function createPasskey(name) {
    if (!unconfirmedEnrollment) {
      const { challenge_id, options } = await api.auth.createEnrollmentChallenge();
      const credential = await promptForNewPasskey(options);
      if (!credential) return null;
      const previousPasskeyIds = passkeyStore.getState().rows?.map(({ id }) => id) ?? [];
      unconfirmedEnrollment = { request: { challenge_id, credential, name }, previousPasskeyIds };
    }
    return sendEnrollment(unconfirmedEnrollment);
  }

  function deletePasskey(passkeyId) {
    return sendWrite({
      async sendRequest() {
        // not_found means that an earlier attempt or another device has already deleted it.
        await api.auth.deletePasskey(passkeyId).catch(ignoreErrorCode('not_found'));
        passkeyStore.removeRow(passkeyId);
      },
      async findSavedResult() {
        await refreshPasskeys();
        return passkeyStore.getState().rows.every(({ id }) => id !== passkeyId);
      },
    });
  }

  /** For the requests that delete all of the user's passkeys. */
  function clearPasskeys() {
    passkeyStore.replaceRows([]);
    // A refresh that is already in flight can still deliver the deleted passkeys.
    refreshPasskeys().catch(recordTaskFailure);
  }

  /** `unconfirmedPasswords` are the new passwords of earlier requests whose response was lost. */
  async function changePassword({ current_password, new_password }, unconfirmedPasswords = []) {
    await tryPasswords([current_password, ...unconfirmedPasswords], 'wrong_password', (password) =>
      api.auth.changePassword({ current_password: password, new_password }),
    );
    clearPasskeys();
  }

  async function revokeOtherDevices() {
    await api.auth.revokeOtherDevices();
    clearPasskeys();
  }

  return {
    refreshAccount,
    updateOwnAccount,
    changePassword,
    revokeOtherDevices,
    refreshPasskeys,
    createPasskey,
    deletePasskey,
  };
}
