import { parseTimeInput } from '../domain/timeInput';
import {
  formatCountdown,
  formatDateTitle,
  formatDeparture,
  formatFullTimestamp,
  formatOverdueTime,
  formatTime,
  formatTimeOfDay,
  formatTimestamp,
  formatTimestampPhrase,
  formatTimeZone,
} from './dates';

const CLOCK = { today: '2027-01-08', timeZone: 'America/Los_Angeles' };

it.each([
  ['2027-01-08', 'Today, 8 Jan'],
  ['2027-01-09', 'Sat, 9 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats the title of the date %s', (date, expectedTitle) => {
  expect(formatDateTitle(date, CLOCK.today)).toBe(expectedTitle);
});

it.each([
  ['2027-01-07', 'Yesterday 13:05'],
  ['2027-01-08', 'Today 13:05'],
  ['2027-01-09', 'Tomorrow 13:05'],
  ['2027-07-01', 'Thu, 1 Jul 14:05'],
])('formats a departure at 21:05 UTC on %s', (tour_date, expectedText) => {
  expect(formatDeparture({ tour_date, departure_at: `${tour_date}T21:05:00Z` }, CLOCK)).toBe(expectedText);
});

it.each([
  [formatTimestamp, '2027-01-09T07:50:00Z', '23:50'],
  [formatTimestamp, '2027-01-08T07:50:00Z', '7 Jan, 23:50'],
  [formatTimestampPhrase, '2027-01-09T07:50:00Z', 'at 23:50'],
  [formatTimestampPhrase, '2027-01-08T07:50:00Z', 'on 7 Jan at 23:50'],
])('%p adds a date to %s only outside the partner’s today', (formatInstant, instant, expectedText) => {
  expect(formatInstant(instant, CLOCK)).toBe(expectedText);
});

it.each([
  ['08:30', 'Departs in 16 min'],
  ['09:14', 'Departs in 1 h'],
  ['10:30', 'Departs in 2 h 16 min'],
])('counts down from 08:14 to %s', (time, expectedText) => {
  expect(formatCountdown(`2027-01-08T${time}:00Z`, Date.parse('2027-01-08T08:14:00Z'))).toBe(expectedText);
});

it.each([
  ['2027-01-08T08:14:00Z', 'Due now'],
  ['2027-01-08T07:45:00Z', 'Was due 29 min ago'],
  ['2027-01-07T23:50:00Z', 'Was due 8 h 24 min ago'],
  ['2027-01-05T09:00:00Z', 'Was due 2 days ago'],
])('says at 08:14 how long ago %s was due', (departureAt, expectedText) => {
  expect(formatOverdueTime(departureAt, Date.parse('2027-01-08T08:14:00Z'))).toBe(expectedText);
});

it('names a time zone by its city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});

it.each([
  ['Etc/GMT+3', 'GMT-3'],
  ['Etc/GMT-10', 'GMT+10'],
])('names the time zone %s by its UTC offset', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone)).toBe(expectedText);
});

describe('with a 12-hour clock', () => {
  const clock = { ...CLOCK, uses12HourClock: true };

  it.each([
    ['00:05', '12:05\u00A0AM'],
    ['09:00', '9:00\u00A0AM'],
    ['12:00', '12:00\u00A0PM'],
    ['23:59', '11:59\u00A0PM'],
  ])('formats %s as %s, which the time field parses back', (time, expectedText) => {
    expect(formatTimeOfDay(time, clock)).toBe(expectedText);
    expect(parseTimeInput(expectedText)).toBe(time);
  });

  it.each([
    [formatTime, '11:50\u00A0PM'],
    [formatTimestamp, '7 Jan, 11:50\u00A0PM'],
    [formatTimestampPhrase, 'on 7 Jan at 11:50\u00A0PM'],
    [formatFullTimestamp, 'Thu, 7 Jan 2027 · 11:50\u00A0PM'],
  ])('%p uses it', (formatInstant, expectedText) => {
    expect(formatInstant('2027-01-08T07:50:00Z', clock)).toBe(expectedText);
  });
});
