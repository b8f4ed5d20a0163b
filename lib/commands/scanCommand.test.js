import { NOW } from '../../tests/support/builders';
import { failStorageCalls } from '../../tests/support/memoryStorage';
import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';
import { formatQrPayload } from '../domain/qrPayload';

let server;
let device;
let tour;
let guest;

beforeEach(async () => {
  ({ server, device, tour, guest } = await arrangeCachedTour());
});

function scanGuest() {
  return device.session.checkIn.scanPayload(guest.tour_id, formatQrPayload(guest));
}

it('returns a valid result with one pending action while offline', async () => {
  server.setReachable(false);

  const scanResult = await scanGuest();

  expect(scanResult).toMatchObject({ kind: 'valid', guest: { full_name: 'Ana de la Cruz' } });
  expect(device.queue.actions).toMatchObject([{ kind: 'scan' }]);
});

it('returns the first check-in time for a second scan', async () => {
  await scanGuest();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await scanGuest()).toMatchObject({ kind: 'duplicate', guest: { checked_in_at: NOW } });
});

it('returns one valid result for two scans that start before the first is stored', async () => {
  const scanResults = await Promise.all([scanGuest(), scanGuest()]);

  expect(scanResults).toMatchObject([{ kind: 'valid' }, { kind: 'duplicate' }]);
});

it('does not check in a rejected guest', async () => {
  await device.changeStatus(guest, 'rejected', { rejectReason: 'No ID' });

  await scanGuest();

  expect(device.getGuest(guest).status).toBe('rejected');
});

it('alerts when another phone had already rejected the scanned guest', async () => {
  server.changeGuestStatus(guest, 'rejected');

  await scanGuest();
  await settleTasks();

  expect(device.queue.alerts).toMatchObject([{ reason: 'guest_rejected' }]);
});

it('returns save_failed when the action cannot be stored', async () => {
  failStorageCalls(device.asyncStorage, 'setItem');

  expect(await scanGuest()).toMatchObject({ kind: 'save_failed', errorCode: 'storage_write_failed' });
});

it('returns unknown_guest when the tour has just been deleted', async () => {
  await device.session.stores.tourStore.removeTour(guest.tour_id);

  expect(await scanGuest()).toEqual({ kind: 'unknown_guest' });
});

it('returns tour_closed for a no-show of a closed tour', async () => {
  server.closeTour(tour);
  await device.session.sync.refreshTour(tour.id);

  expect(await scanGuest()).toMatchObject({ kind: 'tour_closed', guest: { status: 'no_show' } });
});
