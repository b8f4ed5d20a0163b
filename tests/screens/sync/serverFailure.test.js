import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function renderWithFailingServer(initialUrl) {
  const server = createFakeServer();
  await renderApp(server, { initialUrl });
  server.refuseRequests('*', 'internal_error');
}

it('shows a server error in the sync status, not a lost signal', async () => {
  await renderWithFailingServer('/sync');

  await pressButton('Sync now');

  expect(await screen.findByText('The server is having trouble. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.getByText(/^Server error/)).toBeOnTheScreen();
});

it('warns that signing in again needs the server', async () => {
  await renderWithFailingServer('/settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Signing in again needs the server/)).toBeOnTheScreen();
});
