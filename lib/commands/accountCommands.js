import { shallow } from 'zustand/vanilla/shallow';

import { ignoreErrorCode } from '../domain/errors';
import { ACCOUNT_KEY } from '../storage/recordKeys';
import { coalesceCalls } from '../sync/coalesceCalls';

/** Reads and writes of the signed-in user's own account and passkeys. They need the network. */
export function createAccountCommands({
  api,
  storage,
  accountStore,
  passkeyStore,
  promptForNewPasskey,
  recordTaskFailure,
}) {
  const refreshAccount = coalesceCalls(async () => {
    const { user, partner } = await api.auth.getAccount();
    const cachedAccount = accountStore.getState();
    if (shallow(user, cachedAccount.user) && shallow(partner, cachedAccount.partner)) return;
    accountStore.setState({ user, partner });
    await storage.writeOptionalRecord(ACCOUNT_KEY, { user, partner });
  });

  const refreshPasskeys = coalesceCalls(async () => passkeyStore.replaceRows(await api.auth.listPasskeys()));

  /** Resolves to the stored passkey, or to null when the user cancels the system's prompt. */
  async function createPasskey(name) {
    const { challenge_id, options } = await api.auth.createEnrollmentChallenge();
    const credential = await promptForNewPasskey(options);
    if (!credential) return null;

    const passkey = await api.auth.createPasskey({ challenge_id, credential, name });
    passkeyStore.upsertRow(passkey);
    // Android's prompt pauses the app. The refresh on resume can still deliver the list without this passkey.
    refreshPasskeys().catch(recordTaskFailure);
    return passkey;
  }

  async function deletePasskey(passkeyId) {
    // not_found means that an earlier attempt or another device has already deleted it.
    await api.auth.deletePasskey(passkeyId).catch(ignoreErrorCode('not_found'));
    passkeyStore.removeRow(passkeyId);
  }

  /** For the requests that delete all of the user's passkeys. */
  function clearPasskeys() {
    passkeyStore.replaceRows([]);
    // A refresh that is already in flight can still deliver the deleted passkeys.
    refreshPasskeys().catch(recordTaskFailure);
  }

  async function changePassword(passwords) {
    await api.auth.changePassword(passwords);
    clearPasskeys();
  }

  async function revokeOtherDevices() {
    await api.auth.revokeOtherDevices();
    clearPasskeys();
  }

  return {
    refreshAccount,
    changePassword,
    revokeOtherDevices,
    refreshPasskeys,
    createPasskey,
    deletePasskey,
  };
}
