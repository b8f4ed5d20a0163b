import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const NEW_PASSWORD = randomUUID();

let server;

beforeEach(async () => {
  server = createFakeServer();
  await renderApp(server, { initialUrl: '/account' });
  await pressButton(/Change password/);
});

async function submitPasswordChange(currentPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

it('saves the new password', async () => {
  await submitPasswordChange(server.guide.password);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(server.guide.password).toBe(NEW_PASSWORD);
});

it('stays signed in after a wrong current password', async () => {
  await submitPasswordChange(server.supervisor.password);

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/account/password');
});

it('reveals only the requested password', async () => {
  await pressButton('Show new password');

  expect(screen.getByLabelText('New password')).toHaveProp('secureTextEntry', false);
  expect(screen.getByLabelText('Current password')).toHaveProp('secureTextEntry', true);
});
