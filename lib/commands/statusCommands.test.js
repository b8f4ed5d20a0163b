import { failStorageCalls } from '../../tests/support/memoryStorage';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

it('shows a change at once without a network', async () => {
  const { server, device, guest } = await arrangeCachedTour();
  server.setReachable(false);

  await device.changeStatus(guest, 'checked_in');

  expect(device.getGuest(guest)).toMatchObject({ status: 'checked_in', isPending: true });
});

it('sends a change without a flush', async () => {
  const { server, device, guest } = await arrangeCachedTour();

  await device.changeStatus(guest, 'rejected', { rejectReason: 'No ID' });
  await settleTasks();

  expect(server.database.events).toMatchObject([{ to_status: 'rejected', reject_reason: 'No ID' }]);
  expect(device.queue.actions).toEqual([]);
});

it('stores one action for a double tap', async () => {
  const { device, guest } = await arrangeCachedTour();

  const actions = await Promise.all([
    device.changeStatus(guest, 'checked_in'),
    device.changeStatus(guest, 'checked_in'),
  ]);

  expect(actions).toMatchObject([{ kind: 'manual' }, null]);
});

it('checks in only one of two guests with the same name', async () => {
  const { server, device, tour, guest } = await arrangeCachedTour();
  const secondGuest = server.addGuest(tour, { full_name: guest.full_name });
  await device.session.sync.refreshTour(tour.id);

  await device.changeStatus(secondGuest, 'checked_in');

  expect([guest, secondGuest].map(device.getGuest)).toMatchObject([
    { status: 'booked' },
    { status: 'checked_in' },
  ]);
});

it('keeps a pending change on screen through a refresh', async () => {
  const { server, device, tour, guest } = await arrangeCachedTour();
  await queueOffline({ server, device }, [guest]);
  server.changeGuestStatus(guest, 'no_show');

  await device.session.sync.refreshTour(tour.id);

  expect(device.getGuest(guest).status).toBe('checked_in');
});

it('refuses a move that the pending status does not allow', async () => {
  const { server, device, guest } = await arrangeCachedTour();
  await queueOffline({ server, device }, [guest]);

  await expect(device.changeStatus(guest, 'no_show')).rejects.toMatchObject({ code: 'invalid_transition' });
});

it('refuses a change on a closed tour', async () => {
  const { server, device, tour, guest } = await arrangeCachedTour();
  server.closeTour(tour);
  await device.session.sync.refreshTour(tour.id);

  await expect(device.changeStatus(guest, 'checked_in')).rejects.toMatchObject({ code: 'tour_closed' });
});

it('refuses a change to a guest who is not cached', async () => {
  const { server, device, tour } = await arrangeCachedTour();

  await expect(device.changeStatus(server.addGuest(tour), 'no_show')).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('neither shows nor sends a change whose write fails', async () => {
  const { server, device, guest } = await arrangeCachedTour();
  failStorageCalls(device.asyncStorage, 'setItem');

  const error = await device.changeStatus(guest, 'checked_in').catch((reason) => reason);
  await settleTasks();

  expect(error.code).toBe('storage_write_failed');
  expect(device.getGuest(guest).status).toBe('booked');
  expect(server.listRequests('POST /sync')).toEqual([]);
});

it('sends the next change after a failed write', async () => {
  const { server, device, guest } = await arrangeCachedTour();
  const restoreStorage = failStorageCalls(device.asyncStorage, 'setItem');
  await Promise.allSettled([device.changeStatus(guest, 'no_show')]);
  restoreStorage();

  await device.changeStatus(guest, 'checked_in');
  await settleTasks();

  expect(server.database.events).toMatchObject([{ to_status: 'checked_in' }]);
});

describe('undoStatusChange', () => {
  let server, device, guest, bookedGuest, action;

  beforeEach(async () => {
    ({ server, device, guest } = await arrangeCachedTour());
    bookedGuest = device.getGuest(guest);
    action = await device.changeStatus(guest, 'checked_in');
    await settleTasks();
  });

  it('repeats the base_version of an action that has synced', async () => {
    const undoAction = await device.session.checkIn.undoStatusChange(action, bookedGuest);

    expect(undoAction.payload.base_version).toBe(bookedGuest.version);
  });

  it('refuses when another device has set the same status again', async () => {
    server.changeGuestStatus(guest, 'booked');
    server.changeGuestStatus(guest, 'checked_in');
    await device.session.sync.refreshTour(guest.tour_id);

    await expect(device.session.checkIn.undoStatusChange(action, bookedGuest)).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });
});
