import { spyOnErrorLog } from '../../tests/support/errorLog';
import { failStorageCalls } from '../../tests/support/memoryStorage';
import { arrangeCachedTour, queueOffline } from '../../tests/support/syncScenario';

const CORRUPT_TEXTS = [
  '{"format_version":1,"da',
  '{"format_version":1,"data":{}}',
  '{"format_version":1,"data":{"actions":[null],"tour":null,"user":7}}',
];

let server;
let device;
let guest;

beforeEach(async () => {
  ({ server, device, guest } = await arrangeCachedTour());
  await queueOffline({ server, device }, [guest]);
  await device.stopApp();
});

async function corruptRecord(keyPrefix, text) {
  const keys = await device.asyncStorage.getAllKeys();
  const recordKey = keys.find((key) => key.startsWith(keyPrefix));
  await device.asyncStorage.setItem(recordKey, text);
}

describe.each(CORRUPT_TEXTS)('with the stored text %s', (text) => {
  it.each(['preferences', 'session/tour-lists', 'session/tour/'])(
    'reports a corrupt %s record and keeps the queue',
    async (keyPrefix) => {
      await corruptRecord(keyPrefix, text);

      await device.startApp();

      expect(device.storageErrorCode).toBe('record_corrupt');
      expect(device.queue.actions).toHaveLength(1);
    },
  );

  it('reports a corrupt account record and keeps the queue for the next sign-in', async () => {
    await corruptRecord('session/account', text);

    await device.startApp();
    await device.signIn(server.partner, server.guide);

    expect(device.storageErrorCode).toBe('record_corrupt');
    expect(device.queue.actions).toHaveLength(1);
  });

  it('reports a corrupt queue and opens the cached tour', async () => {
    await corruptRecord('queue/', text);

    await device.startApp();

    expect(device.storageErrorCode).toBe('queue_corrupt');
    expect(device.getGuest(guest).status).toBe('booked');
  });
});

it('downloads a corrupt tour again, with its queued check-in', async () => {
  await corruptRecord('session/tour/', '{');
  await device.startApp();

  await device.session.sync.syncAll();

  expect(device.getGuest(guest).status).toBe('checked_in');
});

it('does not let a later storage error hide a corrupt queue', async () => {
  await corruptRecord('queue/', '{');
  await corruptRecord('session/tour/', '{');

  await device.startApp();

  expect(device.storageErrorCode).toBe('queue_corrupt');
});

it.each([
  ['getItem', 'signed_out'],
  ['getAllKeys', 'signed_in'],
])('reports a failing %s and starts %s', async (methodName, expectedStatus) => {
  failStorageCalls(device.asyncStorage, methodName);

  await device.startApp();

  expect(device.storageErrorCode).toBe('storage_read_failed');
  expect(device.sessionState.status).toBe(expectedStatus);
});

it('has the session and the queue at the start after an unreadable one', async () => {
  const restoreStorage = failStorageCalls(device.asyncStorage, 'getItem');
  await device.startApp();
  restoreStorage();

  await device.restartApp();

  expect(device.getGuest(guest)).toMatchObject({ status: 'checked_in', isPending: true });
});

it('reports an unreadable token store and starts signed out', async () => {
  device.adapters.tokenStore.readToken.mockRejectedValue(new Error('keystore unavailable'));

  await device.startApp();

  expect(device.storageErrorCode).toBe('token_store_failed');
  expect(device.sessionState.status).toBe('signed_out');
});

it('starts signed out, with a reason, when restoring the session throws', async () => {
  spyOnErrorLog();
  device.adapters.tokenStore.readToken.mockImplementation(() => {
    throw new TypeError('getItemAsync is not a function');
  });

  await device.startApp();

  expect(device.sessionState).toMatchObject({ status: 'signed_out', endReason: 'restore_failed' });
});

it('restores a session whose time zone the phone lacks', async () => {
  const accountText = await device.asyncStorage.getItem('session/account');
  await device.asyncStorage.setItem(
    'session/account',
    accountText.replace(server.partner.time_zone, 'Etc/Unknown'),
  );

  await device.startApp();

  expect(device.session.stores.accountStore.getState().partner.time_zone).toBe('Etc/Unknown');
});

describe('with full storage', () => {
  let restoreStorage;

  beforeEach(async () => {
    restoreStorage = failStorageCalls(device.asyncStorage, 'setItem');
    await device.startApp();
    await device.session.sync.syncAll();
  });

  it('reports it and keeps the queue', () => {
    expect(device.storageErrorCode).toBe('storage_write_failed');
    expect(device.queue.actions).toHaveLength(1);
  });

  it('still sends the queue', () => {
    expect(server.database.events).toHaveLength(1);
  });

  it('empties the queue without a second event once writes succeed again', async () => {
    restoreStorage();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(device.queue).toMatchObject({ actions: [], alerts: [] });
    expect(server.database.events).toHaveLength(1);
  });
});
