import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { shiftDate } from '../domain/calendar';
import { calculateMinutesUntil, convertToTimeZone } from '../domain/timeZone';

const MINUTES_PER_HOUR = 60;

export function formatDate(date, pattern) {
  return format(parseISO(date), pattern);
}

export function formatTime(instant, timeZone) {
  return convertToTimeZone(instant, timeZone).time;
}

/** "Fri, 8 Jan", or "8 Jan 2028" outside the year of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE, d MMM' : 'd MMM yyyy');
}

export function formatDateTitle(date, today) {
  return date === today ? `Today, ${formatDate(date, 'd MMM')}` : formatShortDate(date, today);
}

function formatRelativeDate(date, today) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatShortDate(date, today);
}

export function formatDeparture(tour, { today, timeZone }) {
  return `${formatRelativeDate(tour.tour_date, today)} ${formatTime(tour.departure_at, timeZone)}`;
}

export function formatTourWithDeparture(tour, clock) {
  return `${formatDeparture(tour, clock)} · ${tour.name}`;
}

/** "08:42" for an instant of today, otherwise "7 Jan, 08:42". */
export function formatTimestamp(instant, { today, timeZone }) {
  const { date, time } = convertToTimeZone(instant, timeZone);
  return date === today ? time : `${formatDate(date, 'd MMM')}, ${time}`;
}

/** "at 08:42" for an instant of today, otherwise "on 7 Jan at 08:42". */
export function formatTimestampPhrase(instant, { today, timeZone }) {
  const { date, time } = convertToTimeZone(instant, timeZone);
  return date === today ? `at ${time}` : `on ${formatDate(date, 'd MMM')} at ${time}`;
}

export function formatFullTimestamp(instant, timeZone) {
  const { date, time } = convertToTimeZone(instant, timeZone);
  return `${formatDate(date, 'EEE, d MMM yyyy')} · ${time}`;
}

export function formatCountdown(departureAt, nowMs) {
  const totalMinutes = calculateMinutesUntil(departureAt, nowMs);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return ['Departs in', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "Los Angeles time" for America/Los_Angeles. */
export function formatTimeZone(timeZone) {
  return `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}
