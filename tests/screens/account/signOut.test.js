import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, setAirplaneMode } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton, submitSignInForm } from '../../support/userActions';

let server;
let guest;

beforeEach(() => {
  server = createFakeServer();
  guest = server.addGuest(server.addTour(), { full_name: 'José Díaz' });
});

async function openSettingsTab() {
  await userEvent.press(await screen.findByLabelText('Settings'));
}

async function renderSettingsAfterCheckIn() {
  await renderApp(server, { initialUrl: `/tours/${guest.tour_id}` });
  await pressButton('Check in José Díaz');
  await pressButton('Back');
  await openSettingsTab();
}

describe('with an empty queue', () => {
  beforeEach(() => renderApp(server, { initialUrl: '/settings' }));

  it('signs out without a question', async () => {
    await pressButton('Sign out');

    expect(screen).toHavePathname('/auth/sign-in');
  });

  it('warns after 3 s without a response that signing in needs a signal', async () => {
    server.delayResponses('*', 60_000);

    await pressButton('Sign out');
    await advanceTime(3000);

    expect(screen.getByText(/^Signing in again needs a signal/)).toBeOnTheScreen();
  });

  it('signs out offline after a confirmation', async () => {
    await setAirplaneMode(server, true);

    await pressButton('Sign out');
    await pressDialogButton('Sign out while offline?', 'Sign out anyway');

    expect(screen).toHavePathname('/auth/sign-in');
  });
});

it('warns offline about both the unsent change and the next sign-in', async () => {
  server.dropRequests('POST /sync');
  await renderSettingsAfterCheckIn();
  await setAirplaneMode(server, true);

  await pressButton('Sign out');

  expect(screen.getByText(/^Unsent changes stay.*Signing in again needs a signal/)).toBeOnTheScreen();
});

it('sends pending changes before signing out', async () => {
  const removeFault = server.dropRequests('POST /sync');
  await renderSettingsAfterCheckIn();
  removeFault();

  await pressButton('Sign out');

  expect(guest.status).toBe('checked_in');
});

it('asks for confirmation when the sync request is still pending after 3 s', async () => {
  server.delayResponses('POST /sync', 60_000);
  await renderSettingsAfterCheckIn();

  await pressButton('Sign out');
  await advanceTime(3000);

  expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
});

it('updates the dialog when a slow sync completes', async () => {
  server.delayResponses('POST /sync', 8000);
  await renderSettingsAfterCheckIn();

  await pressButton('Sign out');
  await advanceTime(8000);

  expect(screen.getByText('Everything has synced')).toBeOnTheScreen();
});

it('stays signed in when the dialog is cancelled', async () => {
  server.dropRequests('POST /sync');
  await renderSettingsAfterCheckIn();
  await pressButton('Sign out');

  await pressButton('Stay signed in');

  expect(screen.getByText('1 change pending')).toBeOnTheScreen();
});

it('stops and shows the alert when the flush refuses a check-in', async () => {
  const removeFault = server.dropRequests('POST /sync');
  await renderSettingsAfterCheckIn();
  server.closeTour({ id: guest.tour_id });
  removeFault();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^Tiago Melo closed the manifest.*You are still signed in/),
  ).toBeOnTheScreen();
});

describe('with an unsent change left on the phone', () => {
  const NOTICE_TITLE = 'Marta Reis has 1 unsent change on this phone';

  beforeEach(async () => {
    server.dropRequests('POST /sync');
    await renderSettingsAfterCheckIn();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
  });

  it('names its owner on Sign-in', async () => {
    expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('names its owner, and not its guest, on the next user’s Sync screen', async () => {
    await submitSignInForm(server.partner, server.secondGuide);
    await openSettingsTab();

    await pressButton(/Nothing of yours pending/);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/José Díaz|All caught up/)).not.toBeOnTheScreen();
  });

  it('names its owner on the next user’s Close manifest', async () => {
    await submitSignInForm(server.partner, server.secondGuide);
    await pressButton(/Sintra Palaces/);

    await pressButton('Close manifest');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });
});
