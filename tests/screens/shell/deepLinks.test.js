import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton, submitSignInForm } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

it('opens a guest whose tour is not cached', async () => {
  const tour = server.addTour({ tour_date: '2027-02-20' });
  const guest = server.addGuest(tour, { full_name: 'José Díaz' });

  await renderApp(server, { initialUrl: `/tours/${tour.id}/guests/${guest.id}` });

  expect(await screen.findByRole('heading', { name: 'José Díaz' })).toBeOnTheScreen();
});

it('goes back from a linked screen to the tour list', async () => {
  await renderApp(server, { initialUrl: '/account' });

  await pressButton('Back');

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});

it('opens the tour list after a sign-in that began with a link', async () => {
  await renderApp(server, { user: null, initialUrl: '/staff/invite' });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});

it('navigates from an unknown link to the tour list', async () => {
  await renderApp(server, { initialUrl: '/bookings/42' });

  await pressButton('Back to tours');

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
});

it('navigates from an unknown link to sign-in when signed out', async () => {
  await renderApp(server, { user: null, initialUrl: '/bookings/42' });

  await pressButton('Go to sign-in');

  expect(await screen.findByText('Ready for boarding')).toBeOnTheScreen();
});
