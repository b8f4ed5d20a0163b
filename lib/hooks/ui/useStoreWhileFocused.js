import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's useStore, but subscribed only while the screen is focused.
 * A scan then renders the scanner alone, and not the guest list and tour list under it.
 */
export function useStoreWhileFocused(store, selector) {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener) => (isFocused ? store.subscribe(listener) : undefined),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
