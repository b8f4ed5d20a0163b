import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

import { showToast } from '../feedback/toasts';
import { enrollPasskey } from '../sync/passkeys';
import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

const PASSKEY_NAME = Platform.select({
  ios: 'iPhone passkey',
  android: 'Android passkey',
  default: 'Passkey',
});

/** The signed-in user's passkeys. `passkeys` is null until loaded. */
export function usePasskeys() {
  const { api } = useSession();
  const [passkeys, setPasskeys] = useState(null);
  const refresh = useRefresh(useCallback(async () => setPasskeys(await api.listPasskeys()), [api]));

  async function addPasskey() {
    const passkey = await enrollPasskey(api, PASSKEY_NAME);
    if (!passkey) return;
    setPasskeys((previous) => [...previous.filter(({ id }) => id !== passkey.id), passkey]);
    showToast({ message: 'Passkey added' });
  }

  async function removePasskey(passkeyId) {
    await api.deletePasskey(passkeyId);
    setPasskeys((previous) => previous.filter(({ id }) => id !== passkeyId));
    showToast({ message: 'Passkey removed' });
  }

  return { passkeys, refresh, addPasskey, removePasskey };
}
