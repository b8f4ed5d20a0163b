import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/deviceEvents';
import { createFakeServer } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';
import { pressButton, submitSignInForm } from '../support/userActions';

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
  server.refuseRequests('POST /auth/login', 'invalid_credentials');
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

it('shows "Access revoked" for a disabled account', async () => {
  server.refuseRequests('POST /auth/login', 'account_disabled');
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide);

  expect(await screen.findByText('Access revoked – contact your partner')).toBeOnTheScreen();
});

describe('a throttled sign-in with Retry-After of 250 s', () => {
  beforeEach(async () => {
    server.refuseRequests('POST /auth/login', 'too_many_attempts', { headers: { 'retry-after': '250' } });
    await renderApp(server, { user: null });
    await submitSignInForm(server.partner, server.guide);
  });

  it.each([
    [0, /^Too many attempts. Try again in 5 minutes,/],
    [200_000, /^Too many attempts. Try again in 1 minute,/],
  ])('shows the remaining minutes after %i ms', async (elapsedMs, expectedText) => {
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('removes the error when the delay has passed', async () => {
    await advanceTime(255_000);

    expect(screen.queryByText(/^Too many attempts/)).not.toBeOnTheScreen();
  });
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
  server.refuseRequests('*', 'account_disabled');

  server.expireSessions();

  expect(await screen.findByText('Access revoked – contact your partner')).toBeOnTheScreen();
});

it('remembers the partner code after the session ends and the app restarts', async () => {
  const { restartApp } = await renderApp(server, { user: null });
  await submitSignInForm(server.partner, server.guide);
  server.expireSessions();

  await restartApp();

  expect(await screen.findByLabelText('Partner code')).toHaveDisplayValue('HARBOUR');
});

it('sends the typed credentials', async () => {
  const password = randomUUID();
  await renderApp(server, { user: null });

  await submitSignInForm(server.partner, server.guide, password);

  expect(server.listRequests('POST /auth/login')).toMatchObject([
    { body: { partner_code: 'HARBOUR', username: 'marta', password } },
  ]);
});

describe('empty form', () => {
  beforeEach(() => renderApp(server, { user: null }));

  it('sets autoComplete for a saved password', () => {
    expect(screen.getByLabelText('Partner code')).toHaveProp('autoComplete', 'off');
    expect(screen.getByLabelText('Username')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  it('names each empty field', async () => {
    await pressButton('Sign in');

    expect(await screen.findByText('Enter your partner code.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a username.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });
});
