const DEFAULT_CALENDAR = { uses24hourClock: true, firstWeekday: 2 };

export const { getLocales, useLocales, Weekday } = jest.requireActual('expo-localization');
export const getCalendars = jest.fn();

export function setCalendarSettings(overrides) {
  getCalendars.mockReturnValue([{ ...DEFAULT_CALENDAR, ...overrides }]);
}
