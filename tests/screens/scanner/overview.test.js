import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { scanPass } from '../../support/scannerActions';
import { fillField, pressButton } from '../../support/userActions';

it('checks in guest 500 while a filter and a search in Tour overview hide them', async () => {
  const server = createFakeServer();
  const tour = server.addTour({ capacity: 500 });
  const guests = Array.from({ length: 500 }, (_, index) =>
    server.addGuest(tour, { full_name: `Guest ${index + 1}` }),
  );
  await renderApp(server, { initialUrl: `/tours/${tour.id}` });
  await userEvent.press(await screen.findByRole('checkbox', { name: /^No-show/ }));
  await fillField('Search guests', 'maria');
  await pressButton('Scan');

  await scanPass(guests[499]);
  await advanceTime(0);

  expect(guests[499].status).toBe('checked_in');
});
