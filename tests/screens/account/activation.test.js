import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { submitWithLostResponse } from '../../support/lostResponse';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

let server;

beforeEach(async () => {
  server = createFakeServer();
  await renderApp(server, { user: null, preferences: { partnerCode: 'HARBOUR' } });
  await pressButton('I have an invitation code');
});

async function submitActivation(password = randomUUID()) {
  await fillField('Username', 'marta');
  await fillField('Invitation code', 'K7M2Q9XW4T');
  await fillField('New password', password);
  await pressButton('Set password and sign in');
}

it('sets the password and signs in', async () => {
  const password = randomUUID();

  await submitActivation(password);

  expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/activate')).toMatchObject([
    { body: { partner_code: 'HARBOUR', username: 'marta', invitation_code: 'K7M2Q9XW4T', password } },
  ]);
});

it('explains a refused code', async () => {
  server.refuseRequests('POST /auth/activate', 'invalid_credentials');

  await submitActivation();

  expect(await screen.findByText(/^That code doesn’t match this account/)).toBeOnTheScreen();
});

it('removes the refusal when the code is edited', async () => {
  server.refuseRequests('POST /auth/activate', 'invalid_credentials');
  await submitActivation();
  await screen.findByText(/^That code doesn’t match/);

  await fillField('Invitation code', 'K7M2Q9XW4V');

  expect(screen.queryByText(/^That code doesn’t match/)).not.toBeOnTheScreen();
});

it('explains under its field a password that the server refuses', async () => {
  server.refuseRequests('POST /auth/activate', 'invalid_input', { field: 'password' });

  await submitActivation();

  expect(screen.getByLabelText('New password').props.accessibilityHint).toMatch(/has a hidden character/);
});

it('sets the password on screen after a lost response has set another', async () => {
  const [current_password, new_password] = [randomUUID(), randomUUID()];
  await submitWithLostResponse(server, 'POST /auth/activate', () => submitActivation(current_password));
  server.refuseRequests('POST /auth/activate', 'invalid_credentials', { times: 1 });

  await submitActivation(new_password);

  await screen.findByText('No tours for this date.');
  expect(server.listRequests('POST /auth/password')).toMatchObject([
    { body: { current_password, new_password } },
  ]);
});

it('rejects a password of 9 characters', async () => {
  await submitActivation('x'.repeat(9));

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

it('sets autoComplete for a new password', () => {
  expect(screen.getByLabelText('Username')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('New password')).toHaveProp('autoComplete', 'new-password');
});

it('asks before discarding a typed code', async () => {
  await fillField('Invitation code', 'K7M2Q');

  await pressButton('Back to sign-in');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
