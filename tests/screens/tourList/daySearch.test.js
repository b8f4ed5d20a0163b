import { screen } from '@testing-library/react-native';

import { arrangeOpenTour } from '../../support/checkInScenario';
import { setAirplaneMode } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const SEARCH_LABEL = 'Search guests and tours';

let server, tour, jose;

beforeEach(() => {
  ({ server, tour, jose } = arrangeOpenTour());
});

async function searchDay(searchText) {
  await pressButton('Search this day');
  await fillField(SEARCH_LABEL, searchText);
}

it('names the tour of each matching guest', async () => {
  const secondTour = server.addTour({ name: 'Alfama Food Walk', departure_time: '14:15' });
  server.addGuest(secondTour, { full_name: 'Lucía Díaz', booking_ref: 'F4NJ7U' });
  await renderApp(server);

  await searchDay('diaz');

  expect(screen.getByText('T8CV4G 09:30 Sintra Palaces')).toBeOnTheScreen();
  expect(screen.getByText('F4NJ7U 14:15 Alfama Food Walk')).toBeOnTheScreen();
});

it('opens Guest detail from a matching guest', async () => {
  await renderApp(server);
  await searchDay('diaz');

  await pressButton(/T8CV4G/);

  expect(screen).toHavePathname(`/tours/${tour.id}/guests/${jose.id}`);
});

it('opens Tour overview from a matching tour', async () => {
  await renderApp(server);
  await searchDay('sintra');

  await pressButton(/Rossio Square/);

  expect(screen).toHavePathname(`/tours/${tour.id}`);
});

it('searches the cached guests offline', async () => {
  await renderApp(server);
  await setAirplaneMode(server, true);

  await searchDay('chen');

  expect(screen.getByText('Mei Chen')).toBeOnTheScreen();
});

it('does not match a guest of another date', async () => {
  server.addGuest(server.addTour({ tour_date: '2027-01-09' }), { full_name: 'Haruto Sato' });
  await renderApp(server);

  await searchDay('sato');

  expect(screen.getByText('No match for “sato”')).toBeOnTheScreen();
});

it('downloads the guests of a date that is not prefetched', async () => {
  server.addGuest(server.addTour({ tour_date: '2027-01-20' }), { full_name: 'Haruto Sato' });
  await renderApp(server, { initialUrl: '/tours/search?date=2027-01-20' });

  await fillField(SEARCH_LABEL, 'sato');

  expect(screen.getByText('Haruto Sato')).toBeOnTheScreen();
});

it('warns that the search is incomplete when a guest list cannot be downloaded', async () => {
  server.dropRequests('GET /tours/{tour_id}/guests');
  await renderApp(server);

  await searchDay('chen');

  expect(screen.getByText('Only the tours saved on this phone are searched.')).toBeOnTheScreen();
});
