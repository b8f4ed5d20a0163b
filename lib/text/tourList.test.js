import { describePeopleTotals, describeTourRow, formatLateChangeWarning } from './tourList';

it.each([
  [0, 0, 'No bookings yet'],
  [0, 438, '438 people booked'],
  [70, 212, '70 of 212 people checked in'],
])('describes %i checked in of %i people', (pax_checked_in, pax_expected, expectedText) => {
  expect(describePeopleTotals({ pax_checked_in, pax_expected })).toBe(expectedText);
});

it.each([
  ['open', 0, '14 people · Rossio'],
  ['open', 3, '3 of 14 people · Rossio'],
  ['closed', 0, '0 of 14 people'],
])('describes the row of a tour that is %s with %i checked in', (status, pax_checked_in, expectedText) => {
  const tour = { status, meeting_point: 'Rossio' };

  expect(describeTourRow(tour, { pax_checked_in, pax_expected: 14 })).toBe(expectedText);
});

it.each([
  [1, '1 change synced after the close'],
  [5, '5 changes synced after the close'],
])('formats %i late changes', (lateChangeCount, expectedText) => {
  expect(formatLateChangeWarning(lateChangeCount)).toBe(expectedText);
});
