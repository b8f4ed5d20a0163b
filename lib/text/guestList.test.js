import { buildGuest } from '../../tests/support/builders';
import { describeGuestList, describeHiddenMatches } from './guestList';

it.each([
  [[], 'name', 'All 2 bookings'],
  [[], 'booked_first', 'All 2 bookings · Booked first'],
  [['no_show', 'booked'], 'name', 'Booked, No-show · 2 shown'],
])('describes the filter %j and the order %s', (statuses, order, expectedText) => {
  const guestList = { criteria: { statuses, order }, visibleGuests: [buildGuest(), buildGuest()] };

  expect(describeGuestList(guestList)).toBe(expectedText);
});

it.each([
  [1, 'Show 1 more match in No-show'],
  [0, 'Show 1 match in No-show'],
])('offers a hidden match beside %i visible ones', (visibleCount, expectedText) => {
  const rows = {
    hiddenMatches: [buildGuest({ status: 'no_show' })],
    visibleGuests: Array(visibleCount).fill(buildGuest()),
  };

  expect(describeHiddenMatches(rows)).toBe(expectedText);
});
