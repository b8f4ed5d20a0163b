import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's useStore, but a covered screen ignores changes until it is focused again.
 * A scan then renders the scanner alone, and not the guest list and tour list under it.
 */
export function useStoreWhileFocused(store, selector) {
  // useIsFocused would render every subscriber of the covered screen again while the next screen opens.
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
