import { createContext, use } from 'react';

export const CalendarSettingsContext = createContext(null);

/** The phone's `{ uses12HourClock, weekStartsOn }`. `weekStartsOn` is 0 for Sunday, as in date-fns. */
export function useCalendarSettings() {
  return use(CalendarSettingsContext);
}
