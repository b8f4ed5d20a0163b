import { getCalendars, Weekday } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { CalendarSettingsContext } from '../../lib/hooks/ui/useCalendarSettings';
import { subscribeToAppState } from '../../lib/hooks/ui/useIsAppActive';

function readCalendarSettings() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses12HourClock: uses24hourClock === false,
    weekStartsOn: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

/** Reads the settings at each return to the app. useCalendars gets no event for Android's 24-hour switch. */
export function CalendarSettingsProvider({ children }) {
  const calendarSettings = useSyncExternalStore(subscribeToAppState, useShallow(readCalendarSettings));
  return <CalendarSettingsContext value={calendarSettings}>{children}</CalendarSettingsContext>;
}
