import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { submitCloseForm } from '../../support/manifestScenario';
import { getCurrentPositionAsync } from '../../support/mocks/expoLocation';
import { renderApp } from '../../support/renderApp';
import { scanPass } from '../../support/scannerActions';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

const CLOSE_ROUTE = 'POST /tours/{tour_id}/close';
const NOTES_ROUTE = 'POST /manifests/{manifest_id}/notes';
const POSITION = { lat: 38.7139, lng: -9.1394 };

let server;
let tour;
let guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
  guest = server.addGuest(tour);
});

function renderTourScreen(screenPath) {
  return renderApp(server, {
    initialUrl: `/tours/${tour.id}/${screenPath}`,
    preferences: { locationUserIds: [server.guide.id] },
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

function stubPendingPosition() {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
}

it.each([
  ['scan', scanGuest],
  ['manual', checkInManually],
])('sends the position with a %s check-in', async (method, checkInGuest) => {
  await checkInGuest();

  await waitFor(() => expect(server.database.events).toMatchObject([{ method, ...POSITION }]));
});

it('shows a check-in before its position arrives', async () => {
  stubPendingPosition();

  await checkInManually();

  expect(screen.getByRole('button', { name: 'Back to booked' })).toBeEnabled();
});

it('shows the position in the status history', async () => {
  await checkInManually();

  expect(await screen.findByText(/38\.7139, -9\.1394/)).toBeOnTheScreen();
});

describe.each([
  [CLOSE_ROUTE, closeManifest],
  [NOTES_ROUTE, overrideStatus],
])('%s', (route, submitForm) => {
  it('has the position', async () => {
    await submitForm();

    expect(server.listRequests(route)).toMatchObject([{ body: POSITION }]);
  });

  it('is sent without waiting for a pending position', async () => {
    stubPendingPosition();

    await submitForm();

    expect(server.listRequests(route)[0].body).not.toHaveProperty('lat');
  });
});
