import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { PREFERENCES_KEY } from '../storage/recordKeys';
import { PREFERENCES_SCHEMA } from '../storage/recordSchemas';

/** Values that belong to the installation and outlive every session. */
export function createPreferencesStore(storage) {
  const store = createStore(() => ({
    deviceId: null,
    partnerCode: '',
    themeMode: 'system',
    isLocationEnabled: false,
    isSoundEnabled: true,
  }));

  function updatePreferences(changes) {
    store.setState(changes);
    return storage.writeOptionalRecord(PREFERENCES_KEY, store.getState());
  }

  /** Writes nothing, so a failed read cannot replace the record. Signing in stores a new deviceId. */
  async function loadPreferences() {
    const preferences = await storage.readOptionalRecord(PREFERENCES_KEY, PREFERENCES_SCHEMA);
    store.setState(preferences ?? { deviceId: randomUUID() });
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    loadPreferences,
    updatePreferences,
  };
}
