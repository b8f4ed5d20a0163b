import { screen } from '@testing-library/react-native';

import { GuestRow } from '../../../components/guestParts/GuestRow';
import { checkInOffline, renderTourOverview } from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { fillField, pressButton } from '../../support/userActions';

jest.mock('../../../components/guestParts/GuestRow', () => ({
  GuestRow: jest.fn(jest.requireActual('../../../components/guestParts/GuestRow').GuestRow),
}));

const BOOKING_COUNT = 1000;

let server, tour, guests, restartApp;

beforeEach(async () => {
  server = createFakeServer();
  tour = server.addTour({ capacity: BOOKING_COUNT });
  guests = Array.from({ length: BOOKING_COUNT }, (_, index) =>
    server.addGuest(tour, { full_name: `Guest ${String(index).padStart(3, '0')}` }),
  );
  ({ restartApp } = await renderTourOverview(server, tour));
});

function listRenderedGuestNames() {
  return [...new Set(GuestRow.mock.calls.map(([props]) => props.guest.full_name))];
}

it('mounts only the rows near the viewport', () => {
  expect(listRenderedGuestNames()).toContain('Guest 003');
  expect(listRenderedGuestNames()).not.toContain('Guest 050');
});

it('re-renders one guest row for a check-in', async () => {
  GuestRow.mockClear();

  await pressButton('Check in Guest 001');
  await advanceTime(2000);

  expect(listRenderedGuestNames()).toEqual(['Guest 001']);
});

it('re-renders one guest row for a check-in while another is pending', async () => {
  await checkInOffline(server, 'Guest 000');
  GuestRow.mockClear();

  await pressButton('Check in Guest 001');

  expect(listRenderedGuestNames()).toEqual(['Guest 001']);
});

it('re-renders one guest row for a check-in on another phone', async () => {
  GuestRow.mockClear();

  server.changeGuestStatus(guests[1], 'checked_in');
  await advanceTime(0);

  expect(listRenderedGuestNames()).toEqual(['Guest 001']);
});

it('renders only the matches in view for a keystroke', async () => {
  GuestRow.mockClear();

  await fillField('Search guests', 'guest 9');

  expect(listRenderedGuestNames()).toContain('Guest 900');
  expect(listRenderedGuestNames()).not.toContain('Guest 950');
});

it('shows the cached guests immediately when the server is slow', async () => {
  server.delayResponses('*', 9000);

  await restartApp(`/tours/${tour.id}`);

  expect(screen.getByText('All 1,000 bookings')).toBeOnTheScreen();
  expect(screen.getByText('Guest 000')).toBeOnTheScreen();
});
