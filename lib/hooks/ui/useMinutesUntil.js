import { useSyncExternalStore } from 'react';

import { MS_PER_MINUTE } from '../../domain/timeZone';
import { subscribeToClock } from './clockSubscription';

/** The minutes until `targetMs`, rounded up, or 0 once it has passed. */
export function useMinutesUntil(targetMs) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((targetMs - Date.now()) / MS_PER_MINUTE)),
  );
}
