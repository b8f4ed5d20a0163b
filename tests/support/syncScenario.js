import { NOW } from './builders';
import { createDevice } from './device';
import { createFakeServer } from './fakeServer';

/** Settles the pending storage calls and requests without advancing the clock. */
export function settleTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns a device on which `user` has signed in and synced once. Its socket and polling are off. */
export async function startSyncedDevice(server, user) {
  const device = createDevice();
  await device.startApp();
  await device.signIn(server.partner, user);
  await device.session.sync.syncAll();
  return device;
}

/** Starts fake timers, a fake server with one tour of three booked guests, and a device that has cached it. */
export async function arrangeCachedTour({ role = 'guide' } = {}) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const server = createFakeServer();
  const tour = server.addTour();
  const guests = ['Ana de la Cruz', 'José Díaz', 'Mei Chen'].map((full_name) =>
    server.addGuest(tour, { full_name }),
  );
  const device = await startSyncedDevice(server, server[role]);
  return { server, tour, guests, guest: guests[0], device };
}

/** Queues one action per guest while the server is unreachable. The next flush or retry sends them. */
export async function queueOffline({ server, device }, guests, toStatus = 'checked_in') {
  server.setReachable(false);
  for (const guest of guests) await device.changeStatus(guest, toStatus);
  await settleTasks();
  server.setReachable(true);
}
