import { act, screen } from '@testing-library/react-native';
import { Weekday } from 'expo-localization';
import { RefreshControl } from 'react-native';

import { advanceTime, setAirplaneMode, setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { setCalendarSettings } from '../../support/mocks/expoLocalization';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

it('lists the tours by departure time', async () => {
  server.addTour({ name: 'Alfama Food Walk', departure_time: '14:15' });
  server.addTour({ name: 'Tagus Sunrise Cruise', departure_time: '06:30' });

  await renderApp(server);

  const departureTimes = screen.getAllByText(/^\d\d:\d\d$/).map((text) => text.props.children);
  expect(departureTimes).toEqual(['06:30', '14:15']);
});

it('lists the tours beyond the first frame’s', async () => {
  for (let index = 0; index < 25; index += 1) server.addTour({ name: 'Island Ferry' });

  await renderApp(server);

  expect(screen.getAllByText('Island Ferry')).toHaveLength(25);
});

it('shows the status, progress and four counts on a row', async () => {
  server.addTour({ name: 'Next departure' });
  const tour = server.addTour({ name: 'Sintra Palaces', departure_time: '14:15' });
  server.addGuest(tour, { party_size: 4, status: 'checked_in' });
  server.addGuest(tour);
  server.addGuest(tour);

  await renderApp(server);

  expect(screen.getByRole('button', { name: /Sintra Palaces/ })).toHaveTextContent(
    /4 of 6 people.*Open.*2 booked.*1 checked-in.*0 no-show.*0 rejected/,
  );
});

it('includes a pending check-in in the counts of the next departure and of the day', async () => {
  server.addGuest(server.addTour({ name: 'Sintra Palaces' }), { full_name: 'José Díaz' });
  await renderApp(server);
  await setAirplaneMode(server, true);
  await pressButton(/Sintra Palaces/);

  await pressButton('Check in José Díaz');
  await pressButton('Back');

  expect(await screen.findByLabelText('Checked-in: 1 booking')).toBeOnTheScreen();
  expect(screen.getAllByText('1 of 1 person checked in')).toHaveLength(2);
});

it('shows a colleague’s check-in in the counts of the next departure and of the day', async () => {
  const guest = server.addGuest(server.addTour());
  await renderApp(server);

  await act(async () => server.changeGuestStatus(guest, 'checked_in'));

  expect(await screen.findAllByText('1 of 1 person checked in')).toHaveLength(2);
});

it('counts down to the next departure only', async () => {
  server.addTour({ departure_time: '08:31' });
  server.addTour({ departure_time: '14:15' });
  await renderApp(server);

  await advanceTime(60_000);

  expect(screen.getByText(/^Departs in/)).toHaveTextContent('Departs in 16 min');
});

it('says how long ago an open tour was due', async () => {
  server.addTour({ departure_time: '07:45' });

  await renderApp(server);

  expect(screen.getByText('Was due 29 min ago')).toBeOnTheScreen();
});

it('warns of changes that synced after the close', async () => {
  server.addLateChange(server.addGuest(server.addTour({ status: 'closed' }), { status: 'no_show' }));

  await renderApp(server);

  expect(screen.getByText('1 change synced after the close')).toBeOnTheScreen();
});

it('follows a change of the phone’s clock format and first weekday', async () => {
  server.addTour({ departure_time: '14:15' });
  await renderApp(server);
  await setAppState('background');

  setCalendarSettings({ uses24hourClock: false, firstWeekday: Weekday.SUNDAY });
  await setAppState('active');

  expect(screen.getByText('2:15 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday, 3 January')).toBeOnTheScreen();
});

it('shows a tour that was created on another phone', async () => {
  await renderApp(server);

  server.addTour({ name: 'Alfama Food Walk' });

  expect(await screen.findByText('Alfama Food Walk')).toBeOnTheScreen();
});

it('fetches the list on pull to refresh', async () => {
  await renderApp(server);
  server.dropSocketMessages();
  server.addTour({ name: 'Alfama Food Walk' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('Alfama Food Walk')).toBeOnTheScreen();
});

it('names the time zone of the partner when the offset of the phone differs', async () => {
  server = createFakeServer({ time_zone: 'Pacific/Marquesas' });

  await renderApp(server);

  expect(screen.getByText('Harbour Walks · Marquesas time')).toBeOnTheScreen();
});

it('shows a skeleton, not the empty state, while the list loads', async () => {
  server.delayResponses('GET /tours', 5000);

  await renderApp(server);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No tours for this date.')).not.toBeOnTheScreen();
});

it('loads the list on retry after a server failure', async () => {
  server.addTour({ name: 'Sintra Palaces' });
  const removeFault = server.refuseRequests('GET /tours', 'service_unavailable');
  await renderApp(server);
  await screen.findByText('This didn’t load');
  removeFault();

  await pressButton('Try again');

  expect(await screen.findByText('Sintra Palaces')).toBeOnTheScreen();
});
