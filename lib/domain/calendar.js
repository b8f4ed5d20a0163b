// Arithmetic on calendar dates. A date is 'YYYY-MM-DD' text, which has no time zone and sorts as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { isValid } from 'date-fns/isValid';
import { startOfWeek } from 'date-fns/startOfWeek';

export const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

function formatIsoDate(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function shiftDate(date, dayCount) {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return parseISO(date).getDay();
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function shiftMonth(date, monthCount) {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function calculateWeekOffset(date, originDate, weekStartsOn) {
  return differenceInCalendarWeeks(parseISO(date), parseISO(originDate), { weekStartsOn });
}

/** Returns the week that contains `date`. `weekStartsOn` is 0 for Sunday and 1 for Monday. */
export function listWeekDates(date, weekStartsOn) {
  const weekStart = startOfWeek(parseISO(date), { weekStartsOn });
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => formatIsoDate(addDays(weekStart, dayIndex)));
}

/** Always returns six weeks, so that the month view keeps its height from month to month. */
export function listMonthWeeks(date, weekStartsOn) {
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    listWeekDates(shiftDate(getMonthStart(date), weekIndex * DAYS_PER_WEEK), weekStartsOn),
  );
}
