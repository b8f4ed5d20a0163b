import {
  calculateWeekOffset,
  isCalendarDate,
  listMonthWeeks,
  listWeekDates,
  shiftDate,
  shiftMonth,
} from './calendar';

const SUNDAY = 0;
const MONDAY = 1;

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-8', false],
  ['2027-01-08T00:00', false],
  [undefined, false],
])('%s is a calendar date: %s', (text, isValid) => {
  expect(isCalendarDate(text)).toBe(isValid);
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('shifts %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

it('shifts to the last day of a shorter month', () => {
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-28');
});

it.each([
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['2027-01-03', -1],
])('calculates %s as %i weeks from Friday 2027-01-08', (date, expectedOffset) => {
  expect(calculateWeekOffset(date, '2027-01-08', MONDAY)).toBe(expectedOffset);
});

it('lists a week from Monday to Sunday across a new year', () => {
  expect(listWeekDates('2027-01-03', MONDAY)).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it('lists six weeks for a month that spans four', () => {
  const mondays = listMonthWeeks('2027-02-14', MONDAY).map(([monday]) => monday);

  expect(mondays).toEqual([
    '2027-02-01',
    '2027-02-08',
    '2027-02-15',
    '2027-02-22',
    '2027-03-01',
    '2027-03-08',
  ]);
});

describe('with Sunday as the first weekday', () => {
  it('starts the month view on a Sunday', () => {
    expect(listMonthWeeks('2027-02-14', SUNDAY)[0][0]).toBe('2027-01-31');
  });

  it('counts Sunday in the week after Friday', () => {
    expect(calculateWeekOffset('2027-01-10', '2027-01-08', SUNDAY)).toBe(1);
  });
});
