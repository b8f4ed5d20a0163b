import { subscribeToAppState } from './useIsAppActive';

const CLOCK_POLL_INTERVAL_MS = 5000;

export function subscribeToClock(listener) {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFromAppState = subscribeToAppState(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromAppState();
  };
}
