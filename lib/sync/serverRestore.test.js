import { TODAY } from '../../tests/support/builders';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';
import { selectToursOnDate } from '../domain/tourList';

let server;
let device;
let tour;
let guests;

function listStatuses() {
  return device.getTourView(tour.id).guests.map((guest) => guest.status);
}

// The backup has three booked guests at version 5. The device has seen version 8, and has an alert of version 8.
beforeEach(async () => {
  ({ server, device, tour, guests } = await arrangeCachedTour());
  const backup = JSON.stringify({ tours: [tour], guests, events: [] });
  server.sendRequestAs(server.supervisor, 'PATCH', `/tours/${tour.id}`, { name: 'Renamed' });
  server.addGuest(tour);
  await queueOffline({ server, device }, [guests[0]], 'no_show');
  server.changeGuestStatus(guests[0], 'checked_in');
  await device.session.sync.syncAll();
  await settleTasks();
  Object.assign(server.database, JSON.parse(backup));
});

it('replaces the stored rows and the cursor', async () => {
  await device.session.sync.syncAll();
  await device.restartApp();

  expect(listStatuses()).toEqual(['booked', 'booked', 'booked']);
  expect(device.getTourView(tour.id)).toMatchObject({ cursor: 5, events: [] });
});

it('replaces the list entry when only the tour is fetched', async () => {
  await device.session.sync.refreshTour(tour.id);
  await device.restartApp();

  const tours = selectToursOnDate(device.session.stores.tourStore.getState(), TODAY);
  expect(tours).toMatchObject([{ name: 'Sintra Palaces' }]);
});

it('keeps a pending action', async () => {
  await queueOffline({ server, device }, [guests[1]]);

  await device.session.sync.refreshTour(tour.id);

  expect(listStatuses()).toEqual(['booked', 'checked_in', 'booked']);
});

it('reloads when its own pending actions raise the server to the cursor', async () => {
  await queueOffline({ server, device }, [guests[1]], 'no_show');
  await queueOffline({ server, device }, guests.slice(1));

  await device.session.sync.flushAllActions();

  expect(listStatuses()).toEqual(['booked', 'checked_in', 'checked_in']);
});

it('keeps an alert until the guest has the chosen status', async () => {
  await device.session.sync.syncAll();
  const { alerts } = device.queue;

  server.changeGuestStatus(guests[0], 'no_show');
  await device.session.sync.syncAll();
  await settleTasks();

  expect([alerts.length, device.queue.alerts.length]).toEqual([1, 0]);
});
