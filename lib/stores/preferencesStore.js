import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { ACCOUNT_KEY, PREFERENCES_KEY } from '../storage/recordKeys';
import { ACCOUNT_SCHEMA, PREFERENCES_SCHEMA } from '../storage/recordSchemas';

/** Values that belong to the installation and outlive every session. */
export function createPreferencesStore(storage) {
  const store = createStore(() => ({
    deviceId: null,
    partnerCode: '',
    themeMode: 'system',
    // The users who have turned location stamps on.
    locationUserIds: [],
    isSoundEnabled: true,
  }));

  function updatePreferences(changes) {
    store.setState(changes);
    return storage.writeOptionalRecord(PREFERENCES_KEY, store.getState());
  }

  function setLocationEnabled(userId, isEnabled) {
    const otherUserIds = store.getState().locationUserIds.filter((id) => id !== userId);
    return updatePreferences({ locationUserIds: isEnabled ? [...otherUserIds, userId] : otherUserIds });
  }

  /** Stores the result at once, because a later start may find another user signed in. */
  async function assignLocationChoice(preferences) {
    const account = await storage.readOptionalRecord(ACCOUNT_KEY, ACCOUNT_SCHEMA);
    await updatePreferences({ ...preferences, locationUserIds: account ? [account.user.id] : [] });
  }

  /** Writes no defaults, so a failed read cannot replace the record. Signing in stores a new deviceId. */
  async function loadPreferences() {
    const preferences = await storage.readOptionalRecord(PREFERENCES_KEY, PREFERENCES_SCHEMA);
    if (preferences?.locationUserIds === null) await assignLocationChoice(preferences);
    else store.setState(preferences ?? { deviceId: randomUUID() });
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    loadPreferences,
    updatePreferences,
    setLocationEnabled,
  };
}
