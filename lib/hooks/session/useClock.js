import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { convertToTimeZone, MS_PER_MINUTE } from '../../domain/timeZone';
import { useAccount } from './useAccount';

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getMinuteStartMs() {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** The current minute, and today's date in the partner's time zone. */
export function useClock() {
  const { timeZone } = useAccount();
  const nowMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(
    () => ({ nowMs, timeZone, today: convertToTimeZone(nowMs, timeZone).date }),
    [nowMs, timeZone],
  );
}
