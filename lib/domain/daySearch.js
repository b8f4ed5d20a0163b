import { searchGuests, searchTours, sortGuestsByName } from './search';
import { findSimilarGuests } from './similarNames';

/** Orders a day's tours for search results: open tours, closed tours, then the previous day's. */
export function listSearchedTours({ tours, previousDayOpenTours }) {
  return [
    ...tours.filter((tour) => tour.status === 'open'),
    ...tours.filter((tour) => tour.status !== 'open'),
    ...previousDayOpenTours,
  ];
}

function groupByTour(kind, tours, guests) {
  return tours.flatMap((tour) =>
    guests.filter((guest) => guest.tour_id === tour.id).map((guest) => ({ id: guest.id, kind, tour, guest })),
  );
}

/** Returns `{ id, kind: 'exact', tour, guest }` matches in the order of `tours`, then by name. */
export function listExactMatches({ tours, guests }, query) {
  return groupByTour('exact', tours, sortGuestsByName(searchGuests(guests, query)));
}

/** Returns the matches of kind 'exact', 'tour' (without `guest`) and 'similar', in that order. */
export function searchDay({ tours, guests }, query) {
  if (!query) return [];

  const tourMatches = searchTours(tours, query).map((tour) => ({ id: tour.id, kind: 'tour', tour }));
  const exactMatches = listExactMatches({ tours, guests }, query);
  const exactGuests = exactMatches.map((match) => match.guest);
  const similarGuests = findSimilarGuests(guests, query, exactGuests);
  const similarGuestTours = new Set(
    similarGuests.map((guest) => tours.find(({ id }) => id === guest.tour_id)),
  );
  return [...exactMatches, ...tourMatches, ...groupByTour('similar', [...similarGuestTours], similarGuests)];
}
