import { ALL_WEEKDAYS, listSeriesDates, suggestEndDate, toggleWeekday } from './series';

it.each([
  ['includes both ends', [1, 3], '2027-01-11', '2027-01-18', ['2027-01-11', '2027-01-13', '2027-01-18']],
  ['skips a start on another weekday', [0], '2027-01-08', '2027-01-16', ['2027-01-10']],
  ['crosses daylight saving', [0], '2027-03-21', '2027-04-04', ['2027-03-21', '2027-03-28', '2027-04-04']],
  [
    'includes a leap day',
    ALL_WEEKDAYS,
    '2028-02-28',
    '2028-03-01',
    ['2028-02-28', '2028-02-29', '2028-03-01'],
  ],
  ['is empty for an end before the start', ALL_WEEKDAYS, '2027-01-08', '2027-01-07', []],
  ['is empty without weekdays', [], '2027-01-08', null, []],
])('the list of dates %s', (_, weekdays, tour_date, end_date, expectedDates) => {
  expect(listSeriesDates({ tour_date, weekdays, end_date })).toEqual(expectedDates);
});

it('stops listing one date past the maximum', () => {
  const dates = listSeriesDates({ tour_date: '2027-01-08', weekdays: ALL_WEEKDAYS, end_date: '2099-01-01' });

  expect(dates).toHaveLength(367);
});

it.each([
  [null, '2027-02-04'],
  ['2027-10-31', '2027-10-31'],
  ['2027-01-08', '2027-02-04'],
])('after the end date %s, suggests %s', (previousEndDate, expectedDate) => {
  expect(suggestEndDate('2027-01-08', previousEndDate)).toBe(expectedDate);
});

it.each([
  [1, [1, 3, 5]],
  [3, [5]],
])('toggles weekday %i and keeps the order', (weekday, expectedWeekdays) => {
  expect(toggleWeekday([3, 5], weekday)).toEqual(expectedWeekdays);
});
