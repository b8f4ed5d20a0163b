import { randomUUID } from 'node:crypto';

import { spyOnErrorLog } from '../../tests/support/errorLog';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  locationPermission,
} from '../../tests/support/mocks/expoLocation';
import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';

const CURRENT_POSITION = { lat: 38.7139, lng: -9.1394 };
const NO_POSITION = { lat: null, lng: null };

let server;
let device;
let tour;
let guests;

beforeEach(async () => {
  ({ server, device, tour, guests } = await arrangeCachedTour());
  await device.services.preferencesStore.setLocationEnabled(server.guide.id, true);
});

async function checkInGuest(guest = guests[0]) {
  await device.changeStatus(guest, 'checked_in');
  await settleTasks();
}

it('stamps a check-in with the current position', async () => {
  await checkInGuest();

  expect(server.database.events).toMatchObject([CURRENT_POSITION]);
});

it('prefers a recent known position', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 0, longitude: 32.5 } });

  await checkInGuest();

  expect(server.database.events).toMatchObject([{ lat: 0, lng: 32.5 }]);
});

it('sends the position with a close', async () => {
  await device.session.manifests.closeTour(device.getTourView(tour.id), CURRENT_POSITION);

  expect(server.listRequests('POST /tours/{tour_id}/close')).toMatchObject([{ body: CURRENT_POSITION }]);
});

it('sends the position with an override', async () => {
  const note = { id: randomUUID(), text: 'Boarded late', guest_id: guests[0].id, new_status: 'checked_in' };

  await device.session.manifests.createOverrideNote(server.closeTour(tour), note, CURRENT_POSITION);

  expect(server.listRequests('POST /manifests/{manifest_id}/notes')).toMatchObject([
    { body: CURRENT_POSITION },
  ]);
});

it('does not use the location module when the toggle is off', async () => {
  await device.services.preferencesStore.setLocationEnabled(server.guide.id, false);

  await checkInGuest();

  expect(server.database.events).toMatchObject([NO_POSITION]);
  expect(getForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ['secondGuide', null],
  ['guide', CURRENT_POSITION],
])('after the guide has signed out, gives %s the position %j', async (userKey, expectedPosition) => {
  await device.services.sessionManager.signOut();

  await device.signIn(server.partner, server[userKey]);

  expect(await device.session.checkIn.getPosition()).toEqual(expectedPosition);
});

it.each(['denied', 'undetermined'])('saves no position when the permission is %s', async (status) => {
  locationPermission.status = status;

  await checkInGuest();

  expect(server.database.events).toMatchObject([NO_POSITION]);
});

it('saves no position when location services are unavailable', async () => {
  spyOnErrorLog();
  getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  await checkInGuest();

  expect(server.database.events).toMatchObject([NO_POSITION]);
});

describe('when the position request never settles', () => {
  beforeEach(async () => {
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    await checkInGuest();
  });

  it.each([
    [2999, []],
    [3001, [NO_POSITION]],
  ])('has sent after %i ms: %j', async (elapsedMs, expectedEvents) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(server.database.events).toMatchObject(expectedEvents);
  });

  it('has already stored the action', async () => {
    await device.restartApp();

    expect(device.getGuest(guests[0]).status).toBe('checked_in');
  });

  it('sends a later action after the one whose position is pending', async () => {
    await checkInGuest(guests[1]);
    await jest.advanceTimersByTimeAsync(3001);

    expect(server.database.events).toMatchObject([NO_POSITION, CURRENT_POSITION]);
  });

  it('includes the waiting action in flushAllActions', async () => {
    const flush = device.session.sync.flushAllActions();
    await jest.advanceTimersByTimeAsync(3000);

    expect(await flush).toEqual([]);
  });
});
