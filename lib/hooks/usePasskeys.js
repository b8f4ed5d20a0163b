import { useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { ignoreErrorCode } from '../domain/errors';
import { showToast } from '../feedback/toasts';
import { coalesceCalls } from '../sync/coalesceCalls';
import { enrollPasskey } from '../sync/passkeys';
import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

const PASSKEY_NAME = Platform.OS === 'ios' ? 'iPhone passkey' : 'Android passkey';

/** The signed-in user's passkeys. `passkeys` is null until loaded. */
export function usePasskeys() {
  const { api } = useSession();
  const [passkeys, setPasskeys] = useState(null);
  const refreshPasskeys = useMemo(() => coalesceCalls(() => api.listPasskeys().then(setPasskeys)), [api]);
  const refresh = useRefresh(refreshPasskeys);

  async function addPasskey() {
    const passkey = await enrollPasskey(api, PASSKEY_NAME);
    if (!passkey) return;
    setPasskeys((previous) => [...previous.filter(({ id }) => id !== passkey.id), passkey]);
    showToast({ message: 'Passkey added' });
    // Android's prompt pauses the app. The refresh on resume can still deliver the list without this passkey.
    refresh.retryRefresh();
  }

  async function removePasskey(passkeyId) {
    // not_found means that an earlier attempt or another phone has already removed it.
    await api.deletePasskey(passkeyId).catch(ignoreErrorCode('not_found'));
    setPasskeys((previous) => previous.filter(({ id }) => id !== passkeyId));
    showToast({ message: 'Passkey removed' });
  }

  return { passkeys, refresh, addPasskey, removePasskey };
}
