import { TODAY } from '../../tests/support/builders';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';
import { calculateTourTotals, selectToursOnDate } from '../domain/tourList';

const DELTA_ROUTE = 'GET /tours/{tour_id}/guests';
const LATER_DATE = '2027-01-20';

let server;
let device;
let tour;
let guest;
let guests;
let tourStore;

beforeEach(async () => {
  ({ server, device, tour, guest, guests } = await arrangeCachedTour());
  ({ tourStore } = device.session.stores);
  device.session.sync.resumeSync();
  await settleTasks();
});

/** Returns the number of list and delta requests from `makeChange()` until `elapsedMs` after it. */
async function countFetches(makeChange, elapsedMs = 0) {
  const getFetchCount = () =>
    server.listRequests(DELTA_ROUTE).length + server.listRequests('GET /tours').length;
  const previousCount = getFetchCount();
  makeChange();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return getFetchCount() - previousCount;
}

function checkInAllGuests() {
  guests.forEach((bookedGuest) => server.changeGuestStatus(bookedGuest, 'checked_in'));
}

function editTour(method, changes) {
  server.sendRequestAs(server.supervisor, method, `/tours/${tour.id}`, changes);
  return settleTasks();
}

describe('a subscribed tour', () => {
  let unsubscribeFromTour;

  beforeEach(async () => {
    unsubscribeFromTour = device.session.sync.subscribeToTours([tour.id]);
    await settleTasks();
  });

  it('stores check-ins without a request', async () => {
    const fetchCount = await countFetches(checkInAllGuests, 60_000);
    await device.restartApp();

    expect([fetchCount, device.getTourView(tour.id).totals.checked_in]).toEqual([0, 3]);
  });

  it('gets no rows after its subscription ends', async () => {
    unsubscribeFromTour();

    checkInAllGuests();
    await settleTasks();

    expect(device.getGuest(guest).status).toBe('booked');
  });

  it('stays subscribed when one of two screens closes', async () => {
    device.session.sync.subscribeToTours([tour.id]);
    unsubscribeFromTour();

    checkInAllGuests();
    await settleTasks();

    expect(device.getGuest(guest).status).toBe('checked_in');
  });

  it('stays subscribed after a reconnection', async () => {
    server.setReachable(false);
    server.setReachable(true);
    await jest.advanceTimersByTimeAsync(1000);

    checkInAllGuests();
    await settleTasks();

    expect(device.getGuest(guest).status).toBe('checked_in');
  });
});

it('fetches a change that preceded the subscription', async () => {
  checkInAllGuests();
  await settleTasks();

  device.session.sync.subscribeToTours([tour.id]);
  await settleTasks();

  expect(device.getGuest(guest).status).toBe('checked_in');
});

describe('a prefetched tour that is not on screen', () => {
  it('shows the totals of check-ins without a request', async () => {
    const fetchCount = await countFetches(checkInAllGuests, 59_000);

    const totals = calculateTourTotals(tourStore.findTour(tour.id), tourStore.getRecord(tour.id), []);
    expect([fetchCount, totals.checked_in]).toEqual([0, 3]);
  });

  it('fetches the check-ins of a minute in one request', async () => {
    const fetchCount = await countFetches(checkInAllGuests, 120_000);

    expect([fetchCount, device.getGuest(guest).status]).toEqual([1, 'checked_in']);
  });

  describe('beside two other boarding tours', () => {
    let otherGuests;

    beforeEach(async () => {
      otherGuests = ['08:30', '08:45'].map((departure_time) =>
        server.addGuest(server.addTour({ departure_time })),
      );
      await settleTasks();
    });

    function changeStatuses(changedGuests, status) {
      changedGuests.forEach((changedGuest) => server.changeGuestStatus(changedGuest, status));
    }

    it('shares one request a minute with them', async () => {
      const fetchCount = await countFetches(
        () => changeStatuses([guest, ...otherGuests], 'checked_in'),
        60_000,
      );

      expect(fetchCount).toBe(1);
    });

    it('is fetched in turn with them while all keep changing', async () => {
      const allGuests = [guest, ...otherGuests];

      for (const status of ['no_show', 'checked_in', 'no_show']) {
        changeStatuses(allGuests, status);
        await jest.advanceTimersByTimeAsync(60_000);
      }

      expect(allGuests.map((changedGuest) => device.getGuest(changedGuest).status)).not.toContain('booked');
    });
  });

  it.each([
    [49, 0, 4],
    [50, 0, 3],
    [50, 60_000, 4],
  ])(
    'after %i unfetched events, a new booking and %i ms, has %i guests',
    async (eventCount, elapsedMs, expectedCount) => {
      Array.from({ length: eventCount }, () => server.changeGuestStatus(guest, 'checked_in'));
      await settleTasks();

      server.addGuest(tour);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(device.getTourView(tour.id).guests).toHaveLength(expectedCount);
    },
  );

  it.each([
    [0, 'open'],
    [60_000, 'closed'],
  ])(
    'defers a close with a snapshot of 53 bookings, and stores after %i ms: %s',
    async (elapsedMs, expectedStatus) => {
      Array.from({ length: 50 }, () => server.changeGuestStatus(server.addGuest(tour), 'checked_in'));
      await device.session.sync.refreshDate(TODAY);

      server.closeTour(tour);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(device.getTourView(tour.id).tour.status).toBe(expectedStatus);
    },
  );

  it('fetches a new booking at once', async () => {
    const newGuest = server.addGuest(tour);
    await settleTasks();

    expect(device.getGuest(newGuest)).toMatchObject({ status: 'booked' });
  });

  it('fetches a close and its late change at once', async () => {
    server.closeTour(tour);
    await settleTasks();
    server.addLateChange(guest);
    await settleTasks();

    expect(device.getTourView(tour.id)).toMatchObject({
      tour: { status: 'closed', late_change_count: 1 },
      lateChanges: [{ guest_id: guest.id }],
    });
  });

  it('clears an alert as soon as a colleague makes the refused change', async () => {
    await queueOffline({ server, device }, [guest], 'no_show');
    server.changeGuestStatus(guest, 'checked_in');
    await jest.advanceTimersByTimeAsync(2000);
    const { alerts } = device.queue;

    server.changeGuestStatus(guest, 'no_show');
    await settleTasks();

    expect([alerts.length, device.queue.alerts.length]).toEqual([1, 0]);
  });

  it('stores its move to a later date', async () => {
    await editTour('PATCH', { tour_date: LATER_DATE });
    await device.restartApp();

    expect(selectToursOnDate(device.session.stores.tourStore.getState(), TODAY)).toEqual([]);
  });

  it('moves the calendar’s mark with it', async () => {
    await editTour('PATCH', { tour_date: LATER_DATE });

    expect(tourStore.getState().tourDates).toEqual(new Set([LATER_DATE]));
  });

  it('is removed when it is deleted', async () => {
    await editTour('DELETE');
    await device.restartApp();

    expect(device.session.stores.tourStore.findTour(tour.id)).toBeNull();
  });
});

it('makes no request and no write for a booking on a cached later date', async () => {
  const laterTour = server.addTour({ tour_date: LATER_DATE });
  await device.session.sync.refreshDateWithGuests(LATER_DATE);
  const setItem = jest.spyOn(device.asyncStorage, 'setItem');

  const fetchCount = await countFetches(() => server.addGuest(laterTour), 60_000);

  expect([fetchCount, setItem.mock.calls]).toEqual([0, []]);
});

it('removes a pushed tour whose deletion the socket has missed', async () => {
  const laterTour = server.addTour({ tour_date: LATER_DATE });
  await settleTasks();
  server.dropSocketMessages();
  server.sendRequestAs(server.supervisor, 'DELETE', `/tours/${laterTour.id}`);

  await device.session.sync.refreshDate(LATER_DATE);

  expect(tourStore.findTour(laterTour.id)).toBeNull();
});
