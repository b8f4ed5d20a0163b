import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';
import { submitSignInForm } from '../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

it('opens the tour list after a correct password', async () => {
  server.addTour({ name: 'Sintra Palaces' });
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('Sintra Palaces')).toBeOnTheScreen();
});

it('shows "Invalid credentials" for a wrong password', async () => {
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, { ...server.guide, password: server.supervisor.password });

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

it('shows "Access revoked" for a disabled account', async () => {
  server.disableUser(server.guide);
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('Access revoked – contact your partner')).toBeOnTheScreen();
});

it('says how long to wait when sign-in is throttled', async () => {
  server.refuseRequests('POST /auth/login', 'too_many_attempts');
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('Too many attempts. Wait 15 minutes, then try again.')).toBeOnTheScreen();
});

it('says that the server is unreachable when offline', async () => {
  server.setReachable(false);
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

it('returns to sign-in with an explanation when the session expires', async () => {
  await renderApp(server);

  server.expireSessions();

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});

it('signs out a user who is disabled while signed in', async () => {
  await renderApp(server);

  server.disableUser(server.guide);

  expect(await screen.findByText('Access revoked – contact your partner')).toBeOnTheScreen();
});

it('remembers the partner code after the session ends and the app restarts', async () => {
  const { restartApp } = await renderApp(server);
  server.expireSessions();

  await restartApp();

  expect(await screen.findByLabelText('Partner code')).toHaveDisplayValue('HARBOUR');
});

it('keeps the token in the token store and out of AsyncStorage', async () => {
  const { adapters } = await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);
  await screen.findByText('No tours for this date.');

  const [{ token }] = server.listRequests('GET /tours');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(await adapters.tokenStore.readToken()).toBe(token);
  expect(JSON.stringify(storedEntries)).not.toContain(token);
});

it('redirects a deep link to sign-in when signed out', async () => {
  const tour = server.addTour();

  await renderApp(server, { user: null, initialUrl: `/tours/${tour.id}` });

  expect(screen).toHavePathname('/auth/sign-in');
});
