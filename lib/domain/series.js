import { DAYS_PER_WEEK, getWeekday, shiftDate } from './calendar';

export const MAX_SERIES_TOUR_COUNT = 366;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** The repeat fields of a tour that runs once. */
export const NO_REPEAT = { weekdays: [], end_date: null };

const DEFAULT_SERIES_DAY_COUNT = 4 * DAYS_PER_WEEK;

export function isRepeating({ weekdays }) {
  return weekdays.length > 0;
}

export function toggleWeekday(weekdays, toggledWeekday) {
  return weekdays.includes(toggledWeekday)
    ? weekdays.filter((weekday) => weekday !== toggledWeekday)
    : [...weekdays, toggledWeekday].sort();
}

/** Lists the dates on `weekdays` from `tour_date` to `end_date`, inclusive. It stops one past the maximum. */
export function listSeriesDates({ tour_date, weekdays, end_date }) {
  const dates = [];
  let date = tour_date;
  while (weekdays.length > 0 && date <= end_date && dates.length <= MAX_SERIES_TOUR_COUNT) {
    if (weekdays.includes(getWeekday(date))) dates.push(date);
    date = shiftDate(date, 1);
  }
  return dates;
}

/** The tours of a season share an end date, so `previousEndDate` is reused while it is after `startDate`. */
export function suggestEndDate(startDate, previousEndDate) {
  return previousEndDate && previousEndDate > startDate
    ? previousEndDate
    : shiftDate(startDate, DEFAULT_SERIES_DAY_COUNT - 1);
}
