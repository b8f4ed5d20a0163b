import { failStorageCalls } from '../../tests/support/memoryStorage';
import {
  arrangeCachedTour,
  queueOffline,
  settleTasks,
  startSyncedDevice,
} from '../../tests/support/syncScenario';

let server;
let device;
let guest;
let tour;

beforeEach(async () => {
  ({ server, device, guest, tour } = await arrangeCachedTour());
});

function resumeSync() {
  device.session.sync.resumeSync();
  return settleTasks();
}

async function getStatusAfter(elapsedMs) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return device.getGuest(guest).status;
}

describe('with an open socket', () => {
  beforeEach(() => {
    device.session.sync.subscribeToTours([tour.id]);
    return resumeSync();
  });

  it('shows another phone’s check-in at once', async () => {
    server.changeGuestStatus(guest, 'checked_in');

    expect(await getStatusAfter(0)).toBe('checked_in');
  });

  it('lists a tour that a supervisor creates', async () => {
    const newTour = server.addTour({ name: 'Belém Walk', tour_date: '2027-01-20' });
    await settleTasks();

    expect(device.session.stores.tourStore.findTour(newTour.id).name).toBe('Belém Walk');
  });

  it('stores a role change without a new sign-in', async () => {
    server.sendRequestAs(server.supervisor, 'PATCH', `/staff/${server.guide.id}`, { role: 'supervisor' });
    await settleTasks();
    await device.restartApp();

    expect(device.session.stores.accountStore.getState().user.role).toBe('supervisor');
  });

  it('signs a disabled user out at once', async () => {
    server.refuseRequests('*', 'account_disabled');
    server.expireSessions();
    await settleTasks();

    expect(device.sessionState).toMatchObject({ status: 'signed_out', endReason: 'account_disabled' });
  });

  it('does not poll', async () => {
    server.dropSocketMessages();
    server.changeGuestStatus(guest, 'checked_in');

    expect(await getStatusAfter(120_000)).toBe('booked');
  });

  it('repeats a failed fetch after 30 s', async () => {
    server.dropRequests('GET /tours/{tour_id}/guests', { times: 1 });
    const newTour = server.addTour();
    await settleTasks();
    await device.session.account.refreshAccount();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(device.getTourView(newTour.id).cursor).toBe(2);
  });

  it('reports offline when the network is lost', async () => {
    server.setReachable(false);
    await settleTasks();

    expect(device.session.stores.syncStatusStore.getState().isOnline).toBe(false);
  });

  it('fetches the changes that it missed when it reconnects', async () => {
    server.setReachable(false);
    server.changeGuestStatus(guest, 'checked_in');
    server.setReachable(true);

    expect(await getStatusAfter(1000)).toBe('checked_in');
  });

  it('fetches nothing while paused', async () => {
    device.session.sync.pauseSync();
    server.changeGuestStatus(guest, 'checked_in');

    expect(await getStatusAfter(120_000)).toBe('booked');
  });

  it('counts 10 on two phones that checked in five guests each, one of them offline', async () => {
    const addedGuests = Array.from({ length: 10 }, () => server.addGuest(tour));
    const offlineDevice = await startSyncedDevice(server, server.secondGuide);
    await queueOffline({ server, device: offlineDevice }, addedGuests.slice(0, 5));
    await Promise.all(
      addedGuests.slice(5).map((addedGuest) => device.changeStatus(addedGuest, 'checked_in')),
    );
    await device.session.sync.flushAllActions();

    offlineDevice.session.sync.resumeSync();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getTourView(tour.id).totals.checked_in).toBe(10);
    expect(offlineDevice.getTourView(tour.id).totals.checked_in).toBe(10);
  });
});

it.each([
  [29_999, 'booked'],
  [30_000, 'checked_in'],
])('polls while the socket cannot connect, and shows after %i ms: %s', async (elapsedMs, expectedStatus) => {
  globalThis.WebSocket = jest.fn(() => ({ readyState: 0, close: jest.fn() }));
  await resumeSync();

  server.changeGuestStatus(guest, 'checked_in');

  expect(await getStatusAfter(elapsedMs)).toBe(expectedStatus);
});

it('sends the queue on resume without waiting for the backoff', async () => {
  await queueOffline({ server, device }, [guest]);

  await resumeSync();

  expect(server.database.events).toHaveLength(1);
});

it('sends a queue that could not be read at the start', async () => {
  await queueOffline({ server, device }, [guest]);
  const restoreStorage = failStorageCalls(device.asyncStorage, 'getItem', 'queue/');
  await device.restartApp();
  restoreStorage();
  server.delayResponses('GET /conflict-notices', 100);

  await resumeSync();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.database.events).toHaveLength(1);
});

it('stores a close that was fetched while the storage was full', async () => {
  const restoreStorage = failStorageCalls(device.asyncStorage, 'setItem');
  server.closeTour(tour);
  await device.session.sync.syncAll();
  restoreStorage();

  await resumeSync();
  await device.restartApp();

  expect(device.getTourView(tour.id).tour.status).toBe('closed');
});

it('does not repeat a failed write that a later write has replaced', async () => {
  const restoreStorage = failStorageCalls(device.asyncStorage, 'setItem');
  server.changeGuestStatus(guest, 'no_show');
  await device.session.sync.refreshTour(tour.id);
  restoreStorage();
  server.changeGuestStatus(guest, 'checked_in');
  await device.session.sync.refreshTour(tour.id);

  await resumeSync();
  await device.restartApp();

  expect(device.getGuest(guest).status).toBe('checked_in');
});
