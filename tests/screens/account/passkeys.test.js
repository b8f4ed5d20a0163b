import { screen } from '@testing-library/react-native';

import { buildPasskey } from '../../support/builders';
import { advanceTime, setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import {
  create as createCredential,
  get as getCredential,
  PASSKEY_CREDENTIAL,
} from '../../support/mocks/passkeys';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

async function removePasskey() {
  await pressButton('Remove iPhone passkey');
  await pressDialogButton('Remove this passkey?', 'Remove passkey');
}

describe('Your account', () => {
  const renderAccount = () => renderApp(server, { initialUrl: '/account' });

  it('lists an added passkey', async () => {
    await renderAccount();

    await pressButton('Add a passkey');

    expect(await screen.findByText('Added at 08:14')).toBeOnTheScreen();
  });

  it('shows no error when the prompt is cancelled', async () => {
    createCredential.mockRejectedValue(new Error('UserCancelled'));
    await renderAccount();

    await pressButton('Add a passkey');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
    expect(screen.queryByText(/^This phone/)).not.toBeOnTheScreen();
  });

  it('keeps an added passkey when an earlier list response arrives late', async () => {
    await renderAccount();
    server.delayResponses('GET /auth/passkeys', 1000);
    await setAppState('background');
    await setAppState('active');

    await pressButton('Add a passkey');
    await advanceTime(3000);

    expect(screen.getByText('Added at 08:14')).toBeOnTheScreen();
  });

  it('says that the server could not verify a new passkey', async () => {
    server.refuseRequests('POST /auth/passkeys', 'invalid_passkey');
    await renderAccount();

    await pressButton('Add a passkey');

    expect(await screen.findByText('That passkey couldn’t be verified. Try again.')).toBeOnTheScreen();
  });

  it('removes a passkey after a confirmation', async () => {
    server.database.passkeys = [buildPasskey()];
    await renderAccount();

    await removePasskey();

    expect(server.database.passkeys).toEqual([]);
  });

  it('removes the row of a passkey that another phone has already deleted', async () => {
    server.database.passkeys = [buildPasskey()];
    await renderAccount();
    server.database.passkeys = [];

    await removePasskey();

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('lists no passkey after a lost phone is cut off', async () => {
    server.database.passkeys = [buildPasskey()];
    await renderAccount();

    await pressButton(/Cut off a lost phone/);
    await pressDialogButton('Sign out your other phones?', 'Sign them out');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('says that passkeys need a connection', async () => {
    server.dropRequests('GET /auth/passkeys');

    await renderAccount();

    expect(await screen.findByText('Passkeys need a connection.')).toBeOnTheScreen();
  });
});

describe('Sign-in', () => {
  beforeEach(() => renderApp(server, { user: null }));

  it('signs in with nothing typed', async () => {
    server.stubResponse('POST /auth/passkey/verify', () => server.addSession(server.guide));

    await pressButton('Use a passkey');

    expect(await screen.findByText('No tours for this date.')).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/passkey/verify')[0].body.credential).toEqual(PASSKEY_CREDENTIAL);
  });

  it('shows no error when the prompt is cancelled', async () => {
    getCredential.mockRejectedValue(new Error('UserCancelled'));

    await pressButton('Use a passkey');

    expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeEnabled();
    expect(screen.queryByText(/^This phone/)).not.toBeOnTheScreen();
  });

  it('says how to add a passkey when the phone has none', async () => {
    getCredential.mockRejectedValue(new Error('NoCredentials'));

    await pressButton('Use a passkey');

    expect(await screen.findByText(/^This phone has no passkey yet/)).toBeOnTheScreen();
  });

  it('suggests the password for a passkey that the server does not know', async () => {
    server.refuseRequests('POST /auth/passkey/verify', 'invalid_credentials');

    await pressButton('Use a passkey');

    expect(await screen.findByText(/^Invalid credentials.*use your password/)).toBeOnTheScreen();
  });
});
