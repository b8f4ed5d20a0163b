import { screen } from '@testing-library/react-native';

import {
  arrangeOpenTour,
  checkInOffline,
  listRowNames,
  renderTourOverview,
} from '../../support/checkInScenario';
import { advanceTime, setAirplaneMode, setAppState } from '../../support/deviceEvents';
import { getCurrentPositionAsync } from '../../support/mocks/expoLocation';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let server, tour, ana, jose, mei;

beforeEach(() => {
  ({ server, tour, ana, jose, mei } = arrangeOpenTour());
});

async function restoreNetwork() {
  await setAirplaneMode(server, false);
  await advanceTime(0);
}

it('opens a prefetched tour after a cold start offline', async () => {
  const { restartApp } = await renderApp(server);
  await setAirplaneMode(server, true);
  await restartApp();

  await pressButton(/Sintra Palaces/);

  expect(listRowNames()).toEqual(['Ana de la Cruz', 'José Díaz', 'Mei Chen']);
});

describe('after a check-in in airplane mode', () => {
  let restartApp;

  beforeEach(async () => {
    ({ restartApp } = await renderTourOverview(server, tour));
    await checkInOffline(server, 'José Díaz');
  });

  it('marks the row as not synced', () => {
    expect(screen.getByText('1 person · Not synced')).toBeOnTheScreen();
  });

  it('shows the time of the last refresh', async () => {
    await advanceTime(120_000);

    expect(screen.getByText('Updated at 08:14')).toBeOnTheScreen();
  });

  it('lists the pending action on the Sync screen', async () => {
    await pressButton('Offline · 1 to sync');

    expect(screen.getByText('1 change pending')).toBeOnTheScreen();
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  it('reports that Sync now cannot reach the server', async () => {
    await pressButton('Offline · 1 to sync');

    await pressButton('Sync now');

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  it('sends the action on Sync now once the server is reachable', async () => {
    await pressButton('Offline · 1 to sync');
    // Removes the automatic retry, so that only the button can send the action.
    jest.clearAllTimers();
    server.setReachable(true);

    await pressButton('Sync now');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('removes the offline and pending indicators on reconnect', async () => {
    await restoreNetwork();

    expect(screen.queryByText(/Offline|to sync/)).not.toBeOnTheScreen();
  });

  it('sends three check-ins in order after a restart', async () => {
    await pressButton('Check in Mei Chen');
    await pressButton('Check in Ana de la Cruz');
    await restartApp();

    await restoreNetwork();

    expect(server.database.events.map((event) => event.guest_id)).toEqual([jose.id, mei.id, ana.id]);
  });
});

describe('with a network connection', () => {
  beforeEach(() => renderTourOverview(server, tour));

  it('shows no pending indicator during a fast sync', async () => {
    server.delayResponses('POST /sync', 300);

    await pressButton('Check in José Díaz');

    expect(screen.queryByText(/to sync/)).not.toBeOnTheScreen();
  });

  it('shows the pending indicators when the sync takes 1.5 s', async () => {
    server.delayResponses('POST /sync', 9000);
    await pressButton('Check in José Díaz');

    await advanceTime(1500);

    expect(screen.getByText('1 to sync')).toBeOnTheScreen();
    expect(screen.getByText('1 person · Not synced')).toBeOnTheScreen();
  });

  it('keeps the cached list and says Offline when a read times out after 10 s', async () => {
    await setAppState('background');
    server.delayResponses('*', 60_000);

    await setAppState('active');
    await advanceTime(10_000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('All 3 bookings')).toBeOnTheScreen();
  });

  it('fetches the changes made while the app was in the background', async () => {
    await setAppState('background');
    server.changeGuestStatus(mei, 'checked_in');

    await setAppState('active');

    expect(await screen.findByLabelText('Checked-in: 1 booking')).toBeOnTheScreen();
  });
});

describe('when the app enters the background', () => {
  it('sends an action that is waiting for its retry', async () => {
    await renderTourOverview(server, tour);
    server.dropRequests('POST /sync', { times: 1 });
    await pressButton('Check in José Díaz');

    await setAppState('background');

    expect(jose.status).toBe('checked_in');
  });

  it('sends an action that is waiting for its position', async () => {
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    await renderTourOverview(server, tour, { preferences: { locationUserIds: [server.guide.id] } });
    await pressButton('Check in José Díaz');

    await setAppState('background');

    expect(server.database.events).toMatchObject([{ guest_id: jose.id, lat: null }]);
  });
});
