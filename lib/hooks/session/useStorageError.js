import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The latest failure of the device's storage, until it is dismissed. */
export function useStorageError() {
  const { storageErrorStore } = useServices();
  return {
    storageError: useStore(storageErrorStore, (state) => state.error),
    dismissStorageError: () => storageErrorStore.setState({ error: null }),
  };
}
