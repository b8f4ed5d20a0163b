import { describeSeriesDeletion, formatSeriesSubmitLabel } from './series';

it.each([
  [1, 0, '1 tour deleted'],
  [41, 3, '41 tours deleted. Kept 3 with bookings or a closed manifest.'],
  [0, 1, 'No more tours to delete. Kept 1 with bookings or a closed manifest.'],
])('describes %i deleted and %i kept tours', (deleted_count, kept_count, expectedText) => {
  expect(describeSeriesDeletion({ deleted_count, kept_count })).toBe(expectedText);
});

it.each([
  [1, 'Save tours'],
  [2, 'Save 2 tours'],
  [366, 'Save 366 tours'],
  [367, 'Save tours'],
])('labels a series of %i dates "%s"', (dateCount, expectedLabel) => {
  expect(formatSeriesSubmitLabel(Array(dateCount))).toBe(expectedLabel);
});
