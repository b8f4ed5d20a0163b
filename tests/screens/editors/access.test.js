import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';

it.each([
  '/tours/new',
  '/tours/:tourId/edit',
  '/tours/:tourId/guests/new',
  '/tours/:tourId/guests/:guestId/edit',
  '/tours/:tourId/guests/:guestId/pass',
])('redirects a guide from %s to the tour list', async (pathPattern) => {
  const server = createFakeServer();
  const guest = server.addGuest(server.addTour());
  const initialUrl = pathPattern.replace(':tourId', guest.tour_id).replace(':guestId', guest.id);

  await renderApp(server, { user: server.guide, initialUrl });

  expect(screen).toHavePathname('/');
});
