// Installed phones hold records in this format. A new format adds a fixture, and never edits this one.
import storedRecords from '../../tests/fixtures/storage-format-1.json';
import { NOW, TODAY } from '../../tests/support/builders';
import { createDevice } from '../../tests/support/device';
import { createFakeServer } from '../../tests/support/fakeServer';

const USER_ID = '00000000-0000-4000-8000-000000000002';
const DEVICE_ID = '00000000-0000-4000-8000-000000000003';
const TOUR_ID = '00000000-0000-4000-8000-000000000004';
const SCANNED_GUEST = { id: '00000000-0000-4000-8000-000000000006', qr_token: 'B'.repeat(22) };

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server = createFakeServer();
  device = createDevice();
  await device.adapters.tokenStore.writeToken(server.addSession(server.guide, DEVICE_ID).token);
  for (const [key, record] of Object.entries(storedRecords)) {
    await device.asyncStorage.setItem(key, JSON.stringify(record));
  }
  await device.startApp();
});

it('opens format version 1 without an error', () => {
  expect(device.storageErrorCode).toBeNull();
});

it('restores the preferences', () => {
  expect(device.services.preferencesStore.getState()).toMatchObject({
    deviceId: DEVICE_ID,
    partnerCode: 'HARBOUR',
    themeMode: 'dark',
    locationUserIds: [USER_ID],
    isSoundEnabled: false,
  });
});

it('keeps location stamps on for the signed-in user after a sign-out and a restart', async () => {
  await device.services.sessionManager.signOut();

  await device.restartApp();

  expect(device.services.preferencesStore.getState().locationUserIds).toEqual([USER_ID]);
});

it('turns location stamps off when no user is signed in', async () => {
  const signedOutDevice = createDevice();
  await signedOutDevice.asyncStorage.setItem('preferences', JSON.stringify(storedRecords.preferences));

  await signedOutDevice.startApp();

  expect(signedOutDevice.services.preferencesStore.getState().locationUserIds).toEqual([]);
});

it('restores the tour list', () => {
  const { tourListsByDate } = device.session.stores.tourStore.getState();

  expect(tourListsByDate.get(TODAY).tours).toMatchObject([{ name: 'Sintra Palaces' }]);
});

it('restores the tour with its pending action', () => {
  expect(device.getTourView(TOUR_ID)).toMatchObject({
    cursor: 11,
    guests: [{ status: 'checked_in' }, { status: 'checked_in', isPending: true }],
    events: [{ to_status: 'checked_in' }],
    manifest: { closed_by_name: 'Marta Reis' },
    notes: [{ text: 'Closed too early.' }],
  });
});

it.each(['remark', 'previous_qr_token'])('adds an empty %s to each guest', (fieldName) => {
  expect(device.getTourView(TOUR_ID).guests.map((guest) => guest[fieldName])).toEqual([null, null]);
});

it('restores the alerts', () => {
  expect(device.queue.alerts).toMatchObject([{ reason: 'guest_not_found', guest_name: 'Mei Chen' }]);
});

it('sends the pending action', async () => {
  server.addGuest(server.addTour({ id: TOUR_ID }), SCANNED_GUEST);

  await device.session.sync.flushAllActions();

  expect(server.database.events).toMatchObject([{ method: 'scan', to_status: 'checked_in', lat: 38.7139 }]);
});

it('stores a late change that release 1.0.0 fetched and ignored', async () => {
  const tour = server.addTour();
  const guest = server.addGuest(tour);
  server.closeTour(tour);
  server.addLateChange(guest);
  const storedRecord = storedRecords[`session/tour/${TOUR_ID}`];
  const data = { ...storedRecord.data, tour, guests: [guest], cursor: tour.version };
  await device.asyncStorage.setItem(`session/tour/${tour.id}`, JSON.stringify({ ...storedRecord, data }));
  await device.restartApp();

  await device.session.sync.syncAll();
  await device.restartApp();

  expect(device.getTourView(tour.id).lateChanges).toMatchObject([{ guest_id: guest.id }]);
});
