import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { submitCloseForm } from '../../support/manifestScenario';
import { getCurrentPositionAsync, locationPermission } from '../../support/mocks/expoLocation';
import { renderApp } from '../../support/renderApp';
import { scanPass } from '../../support/scannerActions';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

let server;
let tour;
let guest;
let isLocationEnabled;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
  guest = server.addGuest(tour);
  isLocationEnabled = true;
});

function renderTourScreen(screenPath) {
  return renderApp(server, {
    initialUrl: `/tours/${tour.id}/${screenPath}`,
    preferences: { isLocationEnabled },
  });
}

async function scanGuest() {
  await renderTourScreen('scan');
  await scanPass(guest);
}

async function checkInManually() {
  await renderTourScreen(`guests/${guest.id}`);
  await pressButton('Checked-in');
}

async function closeManifest() {
  await renderTourScreen('close');
  await submitCloseForm();
}

async function overrideStatus() {
  server.closeTour(tour);
  await renderTourScreen(`note?guestId=${guest.id}`);
  await pressRadio('Checked-in');
  await fillField('What happened?', 'Joined at the second stop.');
  await pressButton('Add note');
}

function withholdPosition() {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
}

describe.each([
  ['scan', scanGuest],
  ['manual', checkInManually],
  ['close', closeManifest],
  ['override', overrideStatus],
])('a status event with method %s', (method, changeStatus) => {
  it('has the position when stamps are on', async () => {
    await changeStatus();

    expect(server.database.events.at(-1)).toMatchObject({ method, lat: 38.7139, lng: -9.1394 });
  });

  it('has no position when stamps are off', async () => {
    isLocationEnabled = false;

    await changeStatus();

    expect(server.database.events.at(-1)).toMatchObject({ method, lat: null, lng: null });
  });

  it('has no position when the permission is denied', async () => {
    locationPermission.status = 'denied';

    await changeStatus();

    expect(server.database.events.at(-1)).toMatchObject({ method, lat: null, lng: null });
  });

  it('is saved without a position after a timeout of 3 s', async () => {
    withholdPosition();

    await changeStatus();
    await advanceTime(3000);

    expect(server.database.events.at(-1)).toMatchObject({ method, lat: null, lng: null });
  });
});

it('shows a check-in before its position arrives', async () => {
  withholdPosition();

  await checkInManually();

  expect(screen.getByRole('button', { name: 'Back to booked' })).toBeEnabled();
});

it('shows the position in the status history', async () => {
  await checkInManually();

  expect(await screen.findByText(/38\.7139, -9\.1394/)).toBeOnTheScreen();
});

it.each([
  ['close', closeManifest],
  ['override', overrideStatus],
])('sends the method %s without waiting for a position', async (method, changeStatus) => {
  withholdPosition();

  await changeStatus();

  expect(server.database.events.at(-1)).toMatchObject({ method });
});
