import { screen } from '@testing-library/react-native';

import { buildInvitation, buildStaffUser } from '../../support/builders';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

let server;

beforeEach(async () => {
  server = createFakeServer();
  await renderApp(server, { user: server.supervisor, initialUrl: '/staff' });
  await pressButton('Invite');
});

async function submitInvitation({ username = 'lena', email = 'lena@example.com' } = {}) {
  await fillField('Full name', 'Lena Fischer');
  await fillField('Username', username);
  await fillField('Email', email);
  await pressButton('Send invitation');
}

it('returns to the list, which shows the account as invited', async () => {
  await submitInvitation();

  expect(await screen.findByRole('button', { name: /Lena Fischer/ })).toHaveTextContent(/Invited/);
});

it('says that the email could not be sent', async () => {
  const invitation = buildInvitation({ status: 'not_sent' });
  server.stubResponse('POST /staff', ({ body }) =>
    buildStaffUser({ ...body, is_activated: false, invitation }),
  );

  await submitInvitation();

  expect(await screen.findByText(/^The email couldn’t be sent/)).toBeOnTheScreen();
});

it('sends the chosen role', async () => {
  await pressRadio('Supervisor');

  await submitInvitation();

  expect(server.listRequests('POST /staff')).toMatchObject([
    { body: { username: 'lena', role: 'supervisor' } },
  ]);
});

it('says that a username is taken', async () => {
  server.refuseRequests('POST /staff', 'duplicate_username', { field: 'username' });

  await submitInvitation({ username: 'Marta' });

  expect(await screen.findByText('Someone already has this username. Choose another.')).toBeOnTheScreen();
});

it('rejects an incomplete email address', async () => {
  await submitInvitation({ email: 'lena@example' });

  expect(await screen.findByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
  expect(server.listRequests('POST /staff')).toEqual([]);
});

it('explains under its field an address that the server refuses', async () => {
  server.refuseRequests('POST /staff', 'invalid_input', { field: 'email' });

  await submitInvitation({ email: 'lena..fischer@example.com' });

  expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(
    /^Mail can’t be sent to this address/,
  );
});

it('keeps the input when the server is unreachable', async () => {
  server.dropRequests('POST /staff');

  await submitInvitation();

  expect(await screen.findByText(/^Couldn’t confirm that this was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena Fischer');
});
