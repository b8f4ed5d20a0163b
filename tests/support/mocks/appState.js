import { AppState } from 'react-native';

const listeners = new Set();

export function emitAppState(state) {
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
}

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}
