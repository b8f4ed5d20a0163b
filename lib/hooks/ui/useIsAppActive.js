import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports 'inactive' under a system prompt, where the app is still visible. That counts as active. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
