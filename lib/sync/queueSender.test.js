import { failStorageCalls } from '../../tests/support/memoryStorage';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

let server;
let device;
let tour;
let guest;
let guests;

beforeEach(async () => {
  ({ server, device, tour, guest, guests } = await arrangeCachedTour());
});

function listBatchSizes() {
  return server.listRequests('POST /sync').map(({ body }) => body.actions.length);
}

describe('order', () => {
  it('replays check-in, undo and check-in as three events without an alert', async () => {
    await queueOffline({ server, device }, [guest], 'checked_in');
    await queueOffline({ server, device }, [guest], 'booked');
    await queueOffline({ server, device }, [guest], 'checked_in');

    await device.session.sync.flushAllActions();
    await device.session.sync.syncAll();

    expect(server.database.events.map((event) => event.to_status)).toEqual([
      'checked_in',
      'booked',
      'checked_in',
    ]);
    expect(device.queue.alerts).toEqual([]);
  });

  it.each([
    [4999, [1]],
    [5000, [1, 2]],
  ])('has sent, %i ms into a 5 s request, the batches %j', async (elapsedMs, expectedSizes) => {
    server.delayResponses('POST /sync', 5000);
    await device.changeStatus(guests[0], 'checked_in');
    await settleTasks();

    await device.changeStatus(guests[1], 'checked_in');
    await device.changeStatus(guests[2], 'checked_in');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(listBatchSizes()).toEqual(expectedSizes);
  });

  it('splits a long queue into batches of 100', async () => {
    const addedGuests = Array.from({ length: 101 }, () => server.addGuest(tour));
    await device.session.sync.refreshTour(tour.id);
    await queueOffline({ server, device }, addedGuests);

    await device.session.sync.flushAllActions();

    expect(listBatchSizes()).toEqual([100, 1]);
  });
});

describe('retries', () => {
  const ONCE = { times: 1 };

  it.each([
    ['a dropped request', () => server.dropRequests('POST /sync', ONCE)],
    ['a lost response', () => server.dropResponses('POST /sync', ONCE)],
    ['a timeout', () => server.delayResponses('POST /sync', 60_000, ONCE)],
    ['a 500', () => server.refuseRequests('POST /sync', 'internal_error', ONCE)],
    ['a 503', () => server.refuseRequests('POST /sync', 'service_unavailable', ONCE)],
    [
      'a 429',
      () => server.interceptRequests('*', { status: 429, data: { code: 'too_many_attempts' } }, ONCE),
    ],
    ['a proxy’s 502', () => server.interceptRequests('*', { status: 502, data: 'Bad Gateway' }, ONCE)],
    ['a captive portal’s page', () => server.interceptRequests('*', { status: 200, data: '<html>' }, ONCE)],
    ['foreign results', () => server.interceptRequests('*', { status: 200, data: { results: [{}] } }, ONCE)],
  ])('applies an action once after %s', async (_description, addFault) => {
    addFault();

    await device.changeStatus(guest, 'checked_in');
    await jest.advanceTimersByTimeAsync(16_000);

    expect(server.database.events).toHaveLength(1);
    expect(device.queue).toMatchObject({ actions: [], alerts: [] });
  });

  it('doubles the delay between attempts', async () => {
    server.dropRequests('POST /sync');

    await device.changeStatus(guest, 'checked_in');
    // At any jitter, three retries take at most 7 s and four at least 7.5 s.
    await jest.advanceTimersByTimeAsync(7000);

    expect(device.queue.actions).toMatchObject([{ attempts: 4 }]);
  });

  it('sends within 30 s after an hour of failures', async () => {
    const removeFault = server.dropRequests('POST /sync');
    await device.changeStatus(guest, 'checked_in');
    await jest.advanceTimersByTimeAsync(3_600_000);

    removeFault();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.database.events).toHaveLength(1);
  });

  it('sends the time of the action and the time of the request', async () => {
    await queueOffline({ server, device }, [guest]);
    jest.setSystemTime(new Date('2027-01-08T09:00:00Z'));

    await device.session.sync.flushAllActions();

    expect(server.listRequests('POST /sync')[0].body).toMatchObject({
      sent_at: '2027-01-08T09:00:00.000Z',
      actions: [{ created_at: '2027-01-08T08:14:00.000Z' }],
    });
  });
});

describe('after a 422', () => {
  beforeEach(() => queueOffline({ server, device }, guests));

  it('turns the invalid action into an alert and applies the others', async () => {
    server.refuseRequests('POST /sync', 'invalid_input', { times: 2 });

    await device.session.sync.flushAllActions();

    expect(device.queue.alerts).toMatchObject([{ reason: 'invalid_input', guest_name: 'Ana de la Cruz' }]);
    expect(guests.map(device.getGuest).map(({ status }) => status)).toEqual([
      'booked',
      'checked_in',
      'checked_in',
    ]);
  });

  it('keeps every action when the network fails during the isolation', async () => {
    server.refuseRequests('POST /sync', 'invalid_input', { times: 1 });
    server.dropRequests('POST /sync');

    const unsentActions = await device.session.sync.flushAllActions();

    expect(unsentActions).toHaveLength(3);
  });
});

it('stores the tour cache before it removes the action', async () => {
  await queueOffline({ server, device }, [guest]);
  failStorageCalls(device.asyncStorage, 'setItem', 'queue/');

  await device.session.sync.flushAllActions();
  await device.restartApp();

  expect(device.session.stores.tourStore.findGuest(tour.id, guest.id).status).toBe('checked_in');
  expect(device.queue.actions).toHaveLength(1);
});
