import { useMemo, useSyncExternalStore } from 'react';

import { convertToTimeZone, MS_PER_MINUTE } from '../../domain/timeZone';
import { subscribeToClock } from '../ui/clockSubscription';
import { useCalendarSettings } from '../ui/useCalendarSettings';
import { useAccount } from './useAccount';

function getMinuteStartMs() {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Times are shown in the partner's time zone, in the phone's 12- or 24-hour format. */
export function useTimeFormat() {
  const { timeZone } = useAccount();
  const { uses12HourClock } = useCalendarSettings();
  return useMemo(() => ({ timeZone, uses12HourClock }), [timeZone, uses12HourClock]);
}

/** The time format, with the current minute and today's date in the partner's time zone. */
export function useClock() {
  const { timeZone, uses12HourClock } = useTimeFormat();
  const nowMs = useSyncExternalStore(subscribeToClock, getMinuteStartMs);
  return useMemo(
    () => ({ nowMs, timeZone, uses12HourClock, today: convertToTimeZone(nowMs, timeZone).date }),
    [nowMs, timeZone, uses12HourClock],
  );
}
