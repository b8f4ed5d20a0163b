import { act, screen } from '@testing-library/react-native';

import { arrangeOpenTour, listRowNames } from '../../support/checkInScenario';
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

it('groups the guests by tour, and marks closed tours and yesterday’s', async () => {
  server.addGuest(server.addTour({ name: 'Fado Night', tour_date: '2027-01-07', departure_time: '23:50' }), {
    full_name: 'Lucía Díaz',
  });
  server.addGuest(server.addTour({ name: 'Cruise', departure_time: '06:30', status: 'closed' }), {
    full_name: 'Rui Díaz',
    status: 'no_show',
  });
  await renderApp(server);

  await searchDay('diaz');

  const [openHeader, closedHeader, previousDayHeader] = screen.getAllByRole('button', {
    name: /\d\d:\d\d · /,
  });
  expect(openHeader).toHaveTextContent(/^09:30 · Sintra Palaces/);
  expect(closedHeader).toHaveTextContent(/^06:30 · Cruise.*Closed/);
  expect(previousDayHeader).toHaveTextContent(/^Yesterday 23:50 · Fado Night/);
});

it('shows a colleague’s check-in on a result', async () => {
  await renderApp(server);
  await searchDay('diaz');

  await act(async () => server.changeGuestStatus(jose, 'checked_in'));

  expect(await screen.findByText('In 08:14')).toBeOnTheScreen();
});

it('checks in a guest with a similar name from the row', async () => {
  await renderApp(server);
  await searchDay('dias');

  await pressButton('Check in José Díaz');

  expect(screen.getByText('Similar names')).toBeOnTheScreen();
  expect(await screen.findByText('In 08:14')).toBeOnTheScreen();
});

it('orders equally similar names by tour, then by name', async () => {
  server.addGuest(server.addTour({ departure_time: '14:15' }), { full_name: 'Ada Nielsen' });
  server.addGuest(tour, { full_name: 'Zoe Nielsen' });
  server.addGuest(tour, { full_name: 'Eva Nielsen' });
  await renderApp(server);

  await searchDay('nielson');

  expect(listRowNames()).toEqual(['Eva Nielsen', 'Zoe Nielsen', 'Ada Nielsen']);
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

it('shows the offline status when nothing matches', async () => {
  await renderApp(server);
  await setAirplaneMode(server, true);

  await searchDay('Kowalski');

  expect(screen.getByRole('button', { name: /^Offline/ })).toBeOnTheScreen();
});

it('omits the offline status when nothing matches an incomplete search', async () => {
  server.dropRequests('GET /tours/{tour_id}/guests');
  await renderApp(server);
  await setAirplaneMode(server, true);

  await searchDay('Kowalski');

  expect(screen.getByText('No match for “Kowalski”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Offline/ })).not.toBeOnTheScreen();
});
