import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

const skipSubscription = () => undefined;

/**
 * Like zustand's useStore, but a covered screen catches up only when it is in front again.
 * A scan then renders the scanner alone, and not the guest list and tour list under it.
 */
export function useFocusedStore(store, selector) {
  const isFocused = useIsFocused();
  const unsubscribedStore = useMemo(() => ({ ...store, subscribe: skipSubscription }), [store]);
  return useStore(isFocused ? store : unsubscribedStore, selector);
}
