import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { PREFERENCES_KEY } from '../storage/recordKeys';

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

  async function loadPreferences() {
    const preferences = await storage.readOptionalRecord(PREFERENCES_KEY);
    if (preferences) store.setState(preferences);
    else await updatePreferences({ deviceId: randomUUID() });
  }

  return { ...store, loadPreferences, updatePreferences };
}
