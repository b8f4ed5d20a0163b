import { act, screen } from '@testing-library/react-native';

import { buildInvitation } from '../../support/builders';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressDialogButton, pressRadio } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderStaffAccount({ id }) {
  return renderApp(server, { user: server.supervisor, initialUrl: `/staff/${id}` });
}

async function confirmAction(actionTitle, dialogTitle) {
  await pressButton(new RegExp(actionTitle));
  await pressDialogButton(dialogTitle, actionTitle);
}

it('sends only the changed role', async () => {
  await renderStaffAccount(server.guide);

  await pressRadio('Supervisor');
  await pressButton('Save changes');

  expect(server.listRequests('PATCH /staff/{user_id}')[0].body).toEqual({ role: 'supervisor' });
});

it('changes the role of an account without an email address', async () => {
  server.guide.email = null;
  await renderStaffAccount(server.guide);

  await pressRadio('Supervisor');
  await pressButton('Save changes');

  expect(server.guide.role).toBe('supervisor');
});

it.each([
  ['Full name', 'display_name', 'Marta Reis Lopes'],
  ['Username', 'username', 'marta.reis'],
  ['Email', 'email', 'marta.reis@example.com'],
])('corrects the field "%s"', async (label, fieldName, value) => {
  await renderStaffAccount(server.guide);

  await fillField(label, value);
  await pressButton('Save changes');

  expect(server.guide[fieldName]).toBe(value);
});

it('sends a new code after a confirmation', async () => {
  await renderStaffAccount(server.guide);

  await confirmAction('Send a new code', 'Send a new code?');

  expect(await screen.findByText('Code valid until 15 Jan')).toBeOnTheScreen();
});

it('repeats the id of a new code until its request succeeds', async () => {
  const route = 'POST /staff/{user_id}/invitation';
  server.refuseRequests(route, 'service_unavailable', { times: 1 });
  await renderStaffAccount(server.guide);

  await confirmAction('Send a new code', 'Send a new code?');
  await pressDialogButton('Send a new code?', 'Send a new code');
  await confirmAction('Send a new code', 'Send a new code?');

  const invitationIds = server.listRequests(route).map(({ body }) => body.id);
  expect(invitationIds.map((id) => id === invitationIds[0])).toEqual([true, true, false]);
});

it('revokes the devices of an account after a confirmation', async () => {
  await renderStaffAccount(server.guide);

  await pressButton(/Cut off a lost phone/);
  await pressDialogButton('Sign out Marta Reis on every phone?', 'Sign them out');

  expect(server.listRequests('POST /staff/{user_id}/revoke-devices')).toMatchObject([
    { params: { user_id: server.guide.id } },
  ]);
});

it('disables "Send a new code" for an account without an email address', async () => {
  server.guide.email = null;

  await renderStaffAccount(server.guide);

  expect(await screen.findByRole('button', { name: /Add an email address first/ })).toBeDisabled();
});

it('disables "Send a new code" while the email is unsaved', async () => {
  await renderStaffAccount(server.guide);

  await fillField('Email', 'marta.reis@example.com');

  expect(screen.getByRole('button', { name: /Save your changes first/ })).toBeDisabled();
});

it('disables an account after a confirmation', async () => {
  await renderStaffAccount(server.guide);

  await confirmAction('Disable account', 'Disable Marta Reis?');

  expect(await screen.findByText('Disabled')).toBeOnTheScreen();
});

it('enables a disabled account', async () => {
  server.guide.active = false;
  await renderStaffAccount(server.guide);

  await confirmAction('Enable account', 'Enable Marta Reis?');

  expect(server.guide.active).toBe(true);
});

it('says that an unknown account was not found', async () => {
  await renderStaffAccount({ id: 'unknown' });

  expect(await screen.findByText('Account not found')).toBeOnTheScreen();
});

describe('an invitation that was never used', () => {
  beforeEach(async () => {
    Object.assign(server.guide, { is_activated: false, invitation: buildInvitation() });
    await renderApp(server, { user: server.supervisor, initialUrl: '/staff' });
    await pressButton(/Marta Reis/);
  });

  it('leaves the list when it is deleted, also from an edited form', async () => {
    await fillField('Username', 'marta.reis');

    await confirmAction('Delete invitation', 'Delete the invitation for Marta Reis?');

    expect(screen).toHavePathname('/staff');
    expect(screen.queryByRole('button', { name: /Marta Reis/ })).not.toBeOnTheScreen();
  });

  it('says that another supervisor has deleted it', async () => {
    await act(async () => server.sendRequestAs(server.supervisor, 'DELETE', `/staff/${server.guide.id}`));

    expect(await screen.findByText('This invitation was deleted')).toBeOnTheScreen();
  });
});

describe('the supervisor’s own account', () => {
  it.each([
    ['Become a guide', 'Become a guide?'],
    ['Disable account', 'Disable your own account?'],
  ])('refuses "%s" for the last active supervisor', async (actionTitle, dialogTitle) => {
    server.refuseRequests('PATCH /staff/{user_id}', 'last_supervisor');
    await renderStaffAccount(server.supervisor);

    await confirmAction(actionTitle, dialogTitle);

    expect(await screen.findByText(/^Your team needs one active supervisor/)).toBeOnTheScreen();
  });

  it('returns to the tour list after a demotion, without a WebSocket message', async () => {
    server.dropSocketMessages();
    await renderStaffAccount(server.supervisor);

    await confirmAction('Become a guide', 'Become a guide?');

    expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
  });

  it('signs out after it is disabled', async () => {
    await renderStaffAccount(server.supervisor);
    server.stubResponse('PATCH /staff/{user_id}', () => ({ ...server.supervisor, active: false }));
    server.refuseRequests('*', 'account_disabled');

    await confirmAction('Disable account', 'Disable your own account?');

    expect(await screen.findByText('Ready for boarding')).toBeOnTheScreen();
  });
});
