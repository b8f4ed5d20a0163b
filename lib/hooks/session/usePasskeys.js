import { useStore } from 'zustand';

import { useRefresh } from './useRefresh';
import { useSession } from './useSession';

/** The signed-in user's passkeys. `passkeys` is null until loaded. */
export function usePasskeys() {
  const { stores, account } = useSession();
  const { rows: passkeys } = useStore(stores.passkeyStore);
  return { passkeys, refresh: useRefresh(account.refreshPasskeys) };
}
