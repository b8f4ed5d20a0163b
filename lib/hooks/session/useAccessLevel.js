import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The inputs of the route guards. Unlike useAccount, it also works while nobody is signed in. */
export function useAccessLevel() {
  const { status, session } = useStore(useServices().sessionManager.sessionStore);
  const subscribe = useCallback((listener) => session?.stores.accountStore.subscribe(listener), [session]);
  const role = useSyncExternalStore(subscribe, () => session?.stores.accountStore.getState().user.role);

  const isSignedIn = status === 'signed_in';
  return { isSignedIn, isSupervisor: isSignedIn && role === 'supervisor' };
}
