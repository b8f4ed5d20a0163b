import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

it('reports a list that the server refuses', async () => {
  const server = createFakeServer();
  await renderApp(server, { initialUrl: '/sync' });
  server.refuseRequests('GET /tours', 'invalid_input');

  await pressButton('Sync now');

  expect(await screen.findByText(/^Some lists couldn’t be updated/)).toBeOnTheScreen();
});
