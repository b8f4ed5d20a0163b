import { describeCapacityMinimum, formatCapacityError, formatProgress, formatSeatsLeft } from './counts';

it.each([
  [4, 6, '4 of 6 people · 66%'],
  [1, 1, '1 of 1 person · 100%'],
  [1089, 2178, '1,089 of 2,178 people · 50%'],
  [0, 0, '0 of 0 people · 0%'],
])('formats the progress of %i of %i people', (pax_checked_in, pax_expected, expectedText) => {
  expect(formatProgress({ pax_checked_in, pax_expected })).toBe(expectedText);
});

it.each([
  [2, 'Only 2 seats are left on this tour.'],
  [1, 'Only 1 seat is left on this tour.'],
  [0, 'This tour is full. Raise its capacity to add more people.'],
])('formats the capacity error for %i free seats', (freeSeatCount, expectedText) => {
  expect(formatCapacityError(freeSeatCount)).toBe(expectedText);
});

it.each([
  [1, '1 seat left'],
  [0, 'No seats left'],
])('formats %i free seats', (freeSeatCount, expectedText) => {
  expect(formatSeatsLeft(freeSeatCount)).toBe(expectedText);
});

it('names the lowest possible capacity', () => {
  expect(describeCapacityMinimum(12)).toBe('12 people are already booked. Enter 12 or more.');
});
