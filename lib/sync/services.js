import { createStore } from 'zustand/vanilla';

import { createRecordStorage } from '../storage/recordStorage';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionManager } from './sessionManager';

/** Creates the state of one running app. `adapters` come from the entry point. */
export function createServices(adapters, asyncStorage) {
  const { apiUrl, tokenStore } = adapters;
  const storageErrorStore = createStore(() => ({ error: null }));
  const storage = createRecordStorage(asyncStorage, (error) => storageErrorStore.setState({ error }));
  const preferencesStore = createPreferencesStore(storage);

  return {
    adapters,
    storageErrorStore,
    preferencesStore,
    ...createSessionManager({ apiUrl, tokenStore, storage, preferencesStore }),
  };
}
