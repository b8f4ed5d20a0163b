import { screen } from '@testing-library/react-native';

import { buildGuest } from '../../support/builders';
import { advanceTime, setAirplaneMode, setAppState } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { getScanBanner, renderScanner, scanPass } from '../../support/scannerActions';

const DELTA_ROUTE = 'GET /tours/{tour_id}/guests';

let server, tour, guests;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
  guests = [
    server.addGuest(tour, { full_name: 'Chloé Dubois', party_size: 4 }),
    server.addGuest(tour, { full_name: 'Haruto Sato' }),
    server.addGuest(tour, { full_name: 'Amara Okafor' }),
  ];
});

it('updates the progress without waiting for the server', async () => {
  await renderScanner(server, tour);
  server.delayResponses('*', 5000);

  await scanPass(guests[0]);

  expect(screen.getByText('09:30 · 4 of 6 people · 66%')).toBeOnTheScreen();
});

describe('a scan that the server refuses', () => {
  beforeEach(async () => {
    await renderScanner(server, tour);
    server.dropSocketMessages();
    server.changeGuestStatus(guests[0], 'rejected');
    await scanPass(guests[0]);
    await advanceTime(1500);
  });

  it('is reverted with an alert', () => {
    expect(screen.getByRole('button', { name: /^A check-in wasn’t saved/ })).toBeOnTheScreen();
    expect(screen.getByText('09:30 · 0 of 6 people · 0%')).toBeOnTheScreen();
  });

  it('is no longer shown as checked in', () => {
    expect(screen.queryByText('Checked in · Party of 4')).not.toBeOnTheScreen();
  });
});

describe('in airplane mode', () => {
  it('checks in with one pending action', async () => {
    await renderScanner(server, tour);
    await setAirplaneMode(server, true);

    await scanPass(guests[0]);

    expect(getScanBanner()).toHaveTextContent(/Checked in · Party of 4/);
    expect(screen.getByText('Offline · 1 to sync')).toBeOnTheScreen();
  });
});

it.each(['checked_in', 'rejected'])(
  'checks in a guest whose %s status was undone while the socket was down',
  async (status) => {
    server.changeGuestStatus(guests[0], status);
    await renderScanner(server, tour);
    server.dropSocketMessages();
    server.changeGuestStatus(guests[0], 'booked');

    await scanPass(guests[0]);
    await advanceTime(0);

    expect(getScanBanner()).toHaveTextContent(/Chloé Dubois.*Checked in · Party of 4/);
  },
);

describe('an unknown token of this tour', () => {
  async function renderStaleScanner() {
    await renderScanner(server, tour);
    server.dropSocketMessages();
    server.delayResponses(DELTA_ROUTE, 3000);
    return { uncachedGuest: server.addGuest(tour, { full_name: 'Mei Chen' }) };
  }

  it('reads "Booking not found" when the server has no such guest', async () => {
    await renderScanner(server, tour);

    await scanPass(buildGuest({ tour_id: tour.id }));
    await advanceTime(0);

    expect(getScanBanner()).toHaveTextContent(/Booking not found.*This pass isn’t on the guest list/);
  });

  it('says that the list may be out of date when offline', async () => {
    await renderScanner(server, tour);
    await setAirplaneMode(server, true);

    await scanPass(server.addGuest(tour));
    await advanceTime(0);

    expect(getScanBanner()).toHaveTextContent(
      /Booking not found.*You’re offline, so a new booking may be missing/,
    );
  });

  it('checks in a booking made a moment ago', async () => {
    const { uncachedGuest } = await renderStaleScanner();

    await scanPass(uncachedGuest);
    await advanceTime(3000);

    expect(getScanBanner()).toHaveTextContent(/Mei Chen.*Checked in/);
  });

  it('is not checked in once the next guest has been scanned', async () => {
    const { uncachedGuest } = await renderStaleScanner();
    await scanPass(uncachedGuest);
    await advanceTime(1500);

    await scanPass(guests[0]);
    await advanceTime(6000);

    expect(uncachedGuest.status).toBe('booked');
  });

  it('is not checked in once the camera has stopped', async () => {
    const { uncachedGuest } = await renderStaleScanner();
    await scanPass(uncachedGuest);

    await setAppState('background');
    await advanceTime(6000);

    expect(uncachedGuest.status).toBe('booked');
  });
});

it('keeps the alert for a refused scan after its toast is hidden', async () => {
  await renderScanner(server, tour);
  server.dropSocketMessages();
  server.changeGuestStatus(guests[0], 'rejected');

  await scanPass(guests[0]);
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: /wasn’t saved: Chloé Dubois/ })).toBeOnTheScreen();
});
