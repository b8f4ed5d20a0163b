import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { shiftDate } from '../domain/calendar';
import { calculateMinutesUntil, convertToTimeZone } from '../domain/timeZone';
import { formatCount, formatProgress } from './counts';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatDate(date, pattern) {
  return format(parseISO(date), pattern);
}

/** Formats 'HH:MM' as "14:05" or, with a no-break space, as "2:05 PM". */
export function formatTimeOfDay(time, { uses12HourClock }) {
  if (!uses12HourClock) return time;
  // A Date would shift a time that the device's own zone skips for daylight saving.
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

/** `timeFormat` is `{ timeZone, uses12HourClock }`. A `clock` has those fields and `today`. */
export function formatTime(instant, timeFormat) {
  return formatTimeOfDay(convertToTimeZone(instant, timeFormat.timeZone).time, timeFormat);
}

/** "Fri, 8 Jan", or "8 Jan 2028" outside the year of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE, d MMM' : 'd MMM yyyy');
}

export function formatDateTitle(date, today) {
  return date === today ? `Today, ${formatDate(date, 'd MMM')}` : formatShortDate(date, today);
}

export function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatShortDate(date, today);
}

export function formatDeparture(tour, clock) {
  return `${formatRelativeDate(tour.tour_date, clock.today)} ${formatTime(tour.departure_at, clock)}`;
}

export function formatTourWithDeparture(tour, clock) {
  return `${formatDeparture(tour, clock)} · ${tour.name}`;
}

/** "08:42" for an instant of today, otherwise "7 Jan, 08:42". */
export function formatTimestamp(instant, clock) {
  const { date, time } = convertToTimeZone(instant, clock.timeZone);
  const timeText = formatTimeOfDay(time, clock);
  return date === clock.today ? timeText : `${formatDate(date, 'd MMM')}, ${timeText}`;
}

export function formatDepartureWithProgress(tour, totals, clock) {
  return `${formatTimestamp(tour.departure_at, clock)} · ${formatProgress(totals)}`;
}

/** "at 08:42" for an instant of today, otherwise "on 7 Jan at 08:42". */
export function formatTimestampPhrase(instant, clock) {
  const { date, time } = convertToTimeZone(instant, clock.timeZone);
  const timeText = formatTimeOfDay(time, clock);
  return date === clock.today ? `at ${timeText}` : `on ${formatDate(date, 'd MMM')} at ${timeText}`;
}

export function formatFullTimestamp(instant, timeFormat) {
  const { date, time } = convertToTimeZone(instant, timeFormat.timeZone);
  return `${formatDate(date, 'EEE, d MMM yyyy')} · ${formatTimeOfDay(time, timeFormat)}`;
}

function formatDuration(totalMinutes) {
  if (totalMinutes >= MINUTES_PER_DAY) return formatCount(Math.floor(totalMinutes / MINUTES_PER_DAY), 'day');
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

export function formatCountdown(departureAt, nowMs) {
  return `Departs in ${formatDuration(calculateMinutesUntil(departureAt, nowMs))}`;
}

export function formatOverdueTime(departureAt, nowMs) {
  const overdueMinutes = -calculateMinutesUntil(departureAt, nowMs);
  return overdueMinutes > 0 ? `Was due ${formatDuration(overdueMinutes)} ago` : 'Due now';
}

/** "Los Angeles time" for America/Los_Angeles, and "GMT-3" for Etc/GMT+3, whose name inverts the sign. */
export function formatTimeZone(timeZone) {
  const [, sign, offsetHours] = timeZone.match(/^Etc\/GMT([+-])(\d+)$/) ?? [];
  if (sign) return `GMT${sign === '+' ? '-' : '+'}${offsetHours}`;
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}
