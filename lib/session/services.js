import { createStore } from 'zustand/vanilla';

import { logError } from '../logging/logger';
import { createRecordStorage } from '../storage/recordStorage';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createBackgroundSync } from './backgroundSync';
import { createSessionManager } from './sessionManager';

/** Creates the state that the screens and the background task share. `adapters` come from the entry point. */
export function createServices(adapters, asyncStorage) {
  const { apiUrl, tokenStore, backgroundTask, deleteSharedFiles } = adapters;
  const storageErrorStore = createStore(() => ({ error: null }));

  /** queue_corrupt reports lost changes, so it stays until the user dismisses it. */
  function reportStorageError(error) {
    logError('storage', error);
    if (storageErrorStore.getState().error?.code !== 'queue_corrupt') storageErrorStore.setState({ error });
  }

  const storage = createRecordStorage(asyncStorage, reportStorageError);
  const preferencesStore = createPreferencesStore(storage);
  const sessionManager = createSessionManager({
    apiUrl,
    tokenStore,
    storage,
    preferencesStore,
    deleteSharedFiles,
  });

  return {
    adapters,
    storageErrorStore,
    preferencesStore,
    sessionManager,
    backgroundSync: createBackgroundSync({ sessionManager, backgroundTask }),
  };
}
