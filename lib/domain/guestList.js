import { searchGuests } from './search';

/**
 * Selects the rows of the guest list from `guests`, which are sorted by name.
 *
 * `baselineGuests` are the guests as they were when the criteria last changed. Their statuses decide
 * the order and keep a row in the filter, so a row stays in position when its status changes.
 */
export function selectGuestRows(guests, { query, statuses, order, baselineGuests }) {
  const matches = searchGuests(guests, query);
  if (statuses.length === 0 && order === 'name') return { visibleGuests: matches, hiddenMatches: [] };

  const baselineStatusById = new Map(baselineGuests.map((guest) => [guest.id, guest.status]));
  const getBaselineStatus = (guest) => baselineStatusById.get(guest.id) ?? guest.status;
  const isVisible = (guest) =>
    statuses.length === 0 || statuses.includes(guest.status) || statuses.includes(getBaselineStatus(guest));
  const isListedFirst = (guest) => order === 'booked_first' && getBaselineStatus(guest) === 'booked';

  const visibleGuests = matches.filter(isVisible);
  return {
    visibleGuests: [
      ...visibleGuests.filter(isListedFirst),
      ...visibleGuests.filter((guest) => !isListedFirst(guest)),
    ],
    hiddenMatches: query ? matches.filter((guest) => !isVisible(guest)) : [],
  };
}
