import { createDevice } from '../../tests/support/device';
import { failStorageCalls } from '../../tests/support/memoryStorage';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

let server;
let device;
let guests;
let tour;

beforeEach(async () => {
  ({ server, device, guests, tour } = await arrangeCachedTour());
});

async function switchUser(user) {
  await device.services.sessionManager.signOut();
  await device.signIn(server.partner, user);
  await device.session.sync.syncAll();
}

describe('start', () => {
  it('is signed out after a reinstall, although the Keychain kept a token', async () => {
    const reinstalledDevice = createDevice({ tokenStore: device.adapters.tokenStore });

    await reinstalledDevice.startApp();

    expect(reinstalledDevice.sessionState.status).toBe('signed_out');
  });

  it('opens into the cached tour while offline', async () => {
    server.setReachable(false);

    await device.restartApp();
    await device.session.sync.syncAll();

    expect(device.sessionState.status).toBe('signed_in');
    expect(device.getTourView(tour.id).guests).toHaveLength(3);
  });

  it('sends three actions that were queued before a restart', async () => {
    await queueOffline({ server, device }, guests);

    await device.restartApp();
    await device.session.sync.syncAll();

    expect(server.database.events).toHaveLength(3);
  });

  it('keeps an old tour that has a pending action', async () => {
    await queueOffline({ server, device }, [guests[0]]);
    jest.setSystemTime(new Date('2027-01-20T08:00:00Z'));

    await device.restartApp();

    expect(device.getGuest(guests[0]).status).toBe('checked_in');
  });
});

describe('sign-in', () => {
  it('keeps the token out of AsyncStorage', async () => {
    const { getAllKeys, getItem } = device.asyncStorage;

    const storedValues = await Promise.all((await getAllKeys()).map(getItem));

    expect(storedValues.join()).not.toContain(await device.adapters.tokenStore.readToken());
  });

  it('sends the same device_id after a restart', async () => {
    await device.restartApp();

    await switchUser(server.secondGuide);

    const [firstSignIn, secondSignIn] = server.listRequests('POST /auth/login');
    expect(secondSignIn.body.device_id).toBe(firstSignIn.body.device_id);
  });

  it('starts the session and reports it when the token cannot be stored', async () => {
    device.adapters.tokenStore.writeToken.mockRejectedValue(new Error('keystore unavailable'));

    await switchUser(server.secondGuide);

    expect(device.sessionState.status).toBe('signed_in');
    expect(device.storageErrorCode).toBe('token_store_failed');
  });

  it('stores no token beside a previous account that cannot be deleted', async () => {
    failStorageCalls(device.asyncStorage, 'removeItem');

    await expect(switchUser(server.secondGuide)).rejects.toMatchObject({ code: 'storage_write_failed' });
    expect(await device.adapters.tokenStore.readToken()).toBeNull();
  });
});

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    await device.services.sessionManager.signOut();
    await settleTasks();

    expect(server.database.sessions).toEqual([]);
  });

  it('deletes the shared passes and spreadsheets', async () => {
    const { adapters, sessionManager } = device.services;
    adapters.deleteSharedFiles.mockClear();

    await sessionManager.signOut();

    expect(adapters.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('keeps only the preferences and the queue, also offline', async () => {
    server.setReachable(false);
    await device.changeStatus(guests[0], 'checked_in');

    await device.services.sessionManager.signOut();

    expect(await device.asyncStorage.getAllKeys()).toEqual(['preferences', `queue/${server.guide.id}`]);
    expect(await device.adapters.tokenStore.readToken()).toBeNull();
  });

  it('stores nothing from a response that arrives later', async () => {
    server.delayResponses('*', 5000);
    device.session.sync.syncAll();
    await settleTasks();

    await device.services.sessionManager.signOut();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await device.asyncStorage.getAllKeys()).toEqual(['preferences']);
  });

  it('keeps the reason when the server has just ended the session', async () => {
    server.refuseRequests('*', 'account_disabled');
    await device.session.sync.syncAll();
    await settleTasks();

    await device.services.sessionManager.signOut();

    expect(device.sessionState.endReason).toBe('account_disabled');
  });
});

describe('session expiry', () => {
  it('signs out at the next call', async () => {
    server.expireSessions();

    await device.changeStatus(guests[0], 'checked_in');
    await settleTasks();

    expect(device.sessionState).toMatchObject({ status: 'signed_out', endReason: 'session_expired' });
  });

  it('writes each event once after a lost response, a 401 and a new sign-in', async () => {
    await queueOffline({ server, device }, guests);
    server.dropResponses('POST /sync', { times: 1 });
    await device.session.sync.flushAllActions();
    server.expireSessions();
    await jest.advanceTimersByTimeAsync(30_000);

    await device.signIn(server.partner, server.guide);
    await device.session.sync.syncAll();

    expect(server.database.events).toHaveLength(3);
    expect(device.queue).toMatchObject({ actions: [], alerts: [] });
  });

  it('does not sign the next user out for a late 401', async () => {
    server.expireSessions();
    server.delayResponses('POST /sync', 5000);
    await device.changeStatus(guests[0], 'checked_in');
    await settleTasks();

    await switchUser(server.secondGuide);
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.sessionState.status).toBe('signed_in');
  });
});

describe('on a shared phone', () => {
  beforeEach(async () => {
    await queueOffline({ server, device }, [guests[0]]);
    await switchUser(server.secondGuide);
  });

  it('hides the first user’s pending action', () => {
    expect(device.getGuest(guests[0]).status).toBe('booked');
  });

  it('does not send the first user’s pending action', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.listRequests('POST /sync')).toEqual([]);
  });

  it('sends it when the first user returns', async () => {
    await switchUser(server.guide);

    expect(server.database.events).toMatchObject([{ actor_name: 'Marta Reis' }]);
  });
});
