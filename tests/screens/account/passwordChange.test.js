import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildPasskey } from '../../support/builders';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const CURRENT_PASSWORD = randomUUID();
const NEW_PASSWORD = randomUUID();

let server;

beforeEach(async () => {
  server = createFakeServer();
  server.database.passkeys = [buildPasskey()];
  await renderApp(server, { initialUrl: '/account' });
  await pressButton(/Change password/);
});

async function submitPasswordChange() {
  await fillField('Current password', CURRENT_PASSWORD);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

it('saves the new password', async () => {
  await submitPasswordChange();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/password')).toMatchObject([
    { body: { current_password: CURRENT_PASSWORD, new_password: NEW_PASSWORD } },
  ]);
});

it('returns to an account without passkeys', async () => {
  await submitPasswordChange();

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

it('stays signed in after a wrong current password', async () => {
  server.refuseRequests('POST /auth/password', 'wrong_password', { field: 'current_password' });

  await submitPasswordChange();

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/account/password');
});

it('reveals only the requested password', async () => {
  await pressButton('Show new password');

  expect(screen.getByLabelText('New password')).toHaveProp('secureTextEntry', false);
  expect(screen.getByLabelText('Current password')).toHaveProp('secureTextEntry', true);
});
