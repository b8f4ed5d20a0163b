import { screen } from '@testing-library/react-native';

import { buildInvitation } from '../../support/builders';
import { advanceTime, setAirplaneMode } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderStaffList() {
  return renderApp(server, { user: server.supervisor, initialUrl: '/staff' });
}

function setGuideInvitation(status) {
  Object.assign(server.guide, { is_activated: false, invitation: buildInvitation({ status }) });
}

it('marks the account of the signed-in supervisor', async () => {
  await renderStaffList();

  expect(await screen.findByText('ines · You')).toBeOnTheScreen();
});

it.each([
  ['sent', /Code valid until 15 Jan.*Invited/],
  ['not_sent', /Email could not be sent.*Not sent/],
  ['expired', /Code has expired.*Expired/],
])('shows an invitation with status %s', async (status, expectedText) => {
  setGuideInvitation(status);

  await renderStaffList();

  expect(await screen.findByRole('button', { name: /Marta Reis/ })).toHaveTextContent(expectedText);
});

it('shows "Not sent" when sending times out without a WebSocket message', async () => {
  setGuideInvitation('sending');
  await renderStaffList();
  await screen.findByText('Sending the email…');

  setGuideInvitation('not_sent');
  await advanceTime(15_000);

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it('suggests an invitation when the partner has no guides', async () => {
  server.database.users = [server.supervisor];

  await renderStaffList();

  expect(await screen.findByText('Nobody yet. Tap Invite to add someone.')).toBeOnTheScreen();
});

it('loads the list on "Try again" after a failure', async () => {
  const removeFault = server.refuseRequests('GET /staff', 'service_unavailable');
  await renderStaffList();
  removeFault();

  await pressButton('Try again');

  expect(await screen.findByText('Marta Reis')).toBeOnTheScreen();
});

it('keeps the loaded list under a notice when offline', async () => {
  await renderStaffList();

  await setAirplaneMode(server, true);

  expect(screen.getByText('Changes to staff need a connection.')).toBeOnTheScreen();
  expect(screen.getByText('Marta Reis')).toBeOnTheScreen();
});
