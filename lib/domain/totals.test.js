import totalsCases from '../../tests/cases/totals.json';
import { calculateProgressPercent, calculateTotals } from './totals';

it.each(totalsCases)('calculates the totals of $name', ({ guests, expected_totals }) => {
  expect(calculateTotals(guests)).toEqual(expected_totals);
});

it.each([
  [0, 0, 0],
  [4, 6, 66],
  [29, 100, 29],
  [999, 1000, 99],
  [2, 2, 100],
])('rounds the progress of %i of %i people down to %i percent', (pax_checked_in, pax_expected, percent) => {
  expect(calculateProgressPercent({ pax_checked_in, pax_expected })).toBe(percent);
});
