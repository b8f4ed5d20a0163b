import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { getScanBanner, renderScanner, scanOtherTourPass, scanPass } from '../../support/scannerActions';
import { fillField, pressButton } from '../../support/userActions';

const SUCCESS_STYLE = { backgroundColor: '#15803D' };
const WARNING_STYLE = { backgroundColor: '#FBBF24' };
const ERROR_STYLE = { backgroundColor: '#C81E3A' };
const FRAME_INTERVAL_MS = 500;

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
  guest = server.addGuest(tour, { full_name: 'Søren Lindqvist', party_size: 3 });
});

async function emitScanFrames(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    await scanPass(guest);
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

describe('banner', () => {
  it('is green with the name and party size for a valid code', async () => {
    await renderScanner(server, tour);

    await scanPass(guest);

    expect(getScanBanner()).toHaveTextContent(/Søren Lindqvist.*Checked in · Party of 3/);
    expect(getScanBanner()).toHaveStyle(SUCCESS_STYLE);
  });

  it('is amber with the first check-in time when a code is removed and presented again', async () => {
    await renderScanner(server, tour);
    await scanPass(guest);
    await advanceTime(120_000);

    await scanPass(guest);

    expect(getScanBanner()).toHaveTextContent(/Already checked in at 08:14.*Søren Lindqvist.*by Marta Reis/);
    expect(getScanBanner()).toHaveStyle(WARNING_STYLE);
  });

  it('shows the check-in time in the time zone of the partner', async () => {
    server.partner.time_zone = 'America/Los_Angeles';
    jest.setSystemTime(new Date('2027-01-08T16:42:00Z'));
    server.changeGuestStatus(guest, 'checked_in');
    await renderScanner(server, tour);

    await scanPass(guest);

    expect(getScanBanner()).toHaveTextContent(/Already checked in at 08:42/);
  });

  it('shows the date of a check-in from another day', async () => {
    const previousDayGuest = server.addGuest(tour, {
      status: 'checked_in',
      checked_in_at: '2027-01-07T18:05:00Z',
    });
    await renderScanner(server, tour);

    await scanPass(previousDayGuest);

    expect(getScanBanner()).toHaveTextContent(/Already checked in on 7 Jan at 18:05/);
  });

  it('is red and names the guest and their tour for a code from another tour', async () => {
    const otherGuest = server.addGuest(server.addTour({ name: 'Alfama Food Walk', departure_time: '14:15' }));
    await renderScanner(server, tour);

    await scanOtherTourPass(otherGuest);

    expect(getScanBanner()).toHaveTextContent(/Not on this tour.*José Díaz.*Today 14:15 · Alfama Food Walk/);
    expect(getScanBanner()).toHaveStyle(ERROR_STYLE);
  });

  it('opens the booking of a code from another tour', async () => {
    const otherGuest = server.addGuest(server.addTour());
    await renderScanner(server, tour);
    await scanOtherTourPass(otherGuest);

    await pressButton(/^Not on this tour/);

    expect(screen).toHavePathname(`/tours/${otherGuest.tour_id}/guests/${otherGuest.id}`);
  });

  it('is red with the reason for a rejected guest', async () => {
    server.changeGuestStatus(guest, 'rejected', { rejectReason: 'Unpaid booking' });
    await renderScanner(server, tour);

    await scanPass(guest);

    expect(getScanBanner()).toHaveTextContent(/Guest is rejected.*Søren Lindqvist.*Unpaid booking/);
    expect(getScanBanner()).toHaveStyle(ERROR_STYLE);
  });

  it('is red when the check-in cannot be stored', async () => {
    await renderScanner(server, tour);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await scanPass(guest);

    expect(getScanBanner()).toHaveTextContent(/Not checked in.*storage is full/);
    expect(getScanBanner()).toHaveStyle(ERROR_STYLE);
  });

  it('becomes a row that opens the guest after 1.5 s', async () => {
    await renderScanner(server, tour);
    await scanPass(guest);
    await advanceTime(1500);

    await pressButton('Last scan: Søren Lindqvist. Checked in · Party of 3');

    expect(screen).toHavePathname(`/tours/${tour.id}/guests/${guest.id}`);
  });
});

describe('one code in every frame for 5 s', () => {
  it('writes one event', async () => {
    await renderScanner(server, tour);

    await emitScanFrames(5000);

    expect(server.database.events).toMatchObject([{ method: 'scan', to_status: 'checked_in' }]);
  });

  it('is not reported as a duplicate', async () => {
    await renderScanner(server, tour);

    await emitScanFrames(5000);

    expect(
      screen.getByRole('button', { name: /^Last scan: Søren Lindqvist\. Checked in/ }),
    ).toBeOnTheScreen();
  });
});

it('checks in guest 500 while a filter and a search in Tour overview hide them', async () => {
  const server = createFakeServer();
  const tour = server.addTour({ capacity: 500 });
  const guests = Array.from({ length: 500 }, (_, index) =>
    server.addGuest(tour, { full_name: `Guest ${index + 1}` }),
  );
  await renderApp(server, { initialUrl: `/tours/${tour.id}` });
  await userEvent.press(await screen.findByRole('checkbox', { name: /^No-show/ }));
  await fillField('Search guests', 'maria');
  await pressButton('Scan');

  await scanPass(guests[499]);
  await advanceTime(0);

  expect(guests[499].status).toBe('checked_in');
});

describe('remark', () => {
  beforeEach(async () => {
    const guestWithRemark = server.addGuest(tour, { remark: 'Wheelchair' });
    await renderScanner(server, tour);
    await scanPass(guestWithRemark);
  });

  it('is on the banner', () => {
    expect(getScanBanner()).toHaveTextContent(/Wheelchair/);
  });

  it('stays until the next scan', async () => {
    await advanceTime(10_000);
    expect(screen.getByText('Wheelchair')).toBeOnTheScreen();

    await scanPass(guest);

    expect(screen.queryByText('Wheelchair')).not.toBeOnTheScreen();
  });
});
