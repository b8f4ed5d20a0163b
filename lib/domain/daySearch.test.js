import { buildGuest, buildTour } from '../../tests/support/builders';
import { listSearchedTours, searchDay } from './daySearch';
import { parseSearchQuery } from './search';

const cruise = buildTour({ name: 'Cruise' });
const walk = buildTour({ name: 'Moss Garden Walk' });

function buildTourGuest(tour, full_name) {
  return buildGuest({ tour_id: tour.id, full_name });
}

function listMatches(searchText, guests) {
  const matches = searchDay({ tours: [cruise, walk], guests }, parseSearchQuery(searchText));
  return matches.map(({ kind, tour, guest }) => [kind, guest?.full_name ?? tour.name]);
}

it('searches open tours, then closed tours, then the previous day’s', () => {
  const closedTour = buildTour({ status: 'closed' });

  const tours = listSearchedTours({ tours: [closedTour, walk], previousDayOpenTours: [cruise] });

  expect(tours).toEqual([walk, closedTour, cruise]);
});

it('lists exact matches, then tours, then similar names', () => {
  const guests = [buildTourGuest(cruise, 'Tom Ross'), buildTourGuest(walk, 'Mia Moss')];

  expect(listMatches('moss', guests)).toEqual([
    ['exact', 'Mia Moss'],
    ['tour', 'Moss Garden Walk'],
    ['similar', 'Tom Ross'],
  ]);
});

it('orders exact matches by tour, then by name', () => {
  const guests = [
    buildTourGuest(walk, 'Ana Silva'),
    buildTourGuest(cruise, 'Rui Silva'),
    buildTourGuest(cruise, 'Eva Silva'),
  ];

  expect(listMatches('silva', guests).map(([, name]) => name)).toEqual([
    'Eva Silva',
    'Rui Silva',
    'Ana Silva',
  ]);
});

it('lists the tour of the most similar name first', () => {
  const guests = [buildTourGuest(cruise, 'Erik Nilsen'), buildTourGuest(walk, 'Ida Nielsen')];

  expect(listMatches('nielson', guests).map(([, name]) => name)).toEqual(['Ida Nielsen', 'Erik Nilsen']);
});
