import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Like useState, for one value of the preferences store. */
export function usePreference(key) {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (preferences) => preferences[key]);
  return [value, (newValue) => preferencesStore.updatePreferences({ [key]: newValue })];
}
