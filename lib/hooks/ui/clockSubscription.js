import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 5000;

export function subscribeToClock(listener) {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
