import { screen, userEvent } from '@testing-library/react-native';

import {
  arrangeOpenTour,
  checkInOffline,
  openStatusSheet,
  renderGuestDetail,
  renderTourOverview,
} from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { pressButton } from '../../support/userActions';

let server, tour, jose, mei;

beforeEach(() => {
  ({ server, tour, jose, mei } = arrangeOpenTour());
});

describe('after a check-in from a row', () => {
  beforeEach(async () => {
    await renderTourOverview(server, tour);
    await pressButton('Check in José Díaz');
  });

  it('is recorded as a separate event', async () => {
    await pressButton('Undo');

    expect(server.database.events).toMatchObject([{ to_status: 'checked_in' }, { to_status: 'booked' }]);
  });

  it('reverts its own row after a check-in in another row', async () => {
    await pressButton('Check in Mei Chen');

    await userEvent.press(screen.getByHintText('Restores the previous status of José Díaz'));

    expect([jose.status, mei.status]).toEqual(['booked', 'checked_in']);
  });

  it('is removed when another phone changes the guest', async () => {
    server.changeGuestStatus(jose, 'rejected');
    await advanceTime(0);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('is removed after 10 seconds', async () => {
    await advanceTime(10_000);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});

it('is not offered for the check-in of a no-show, whose reverse is not an allowed transition', async () => {
  server.changeGuestStatus(jose, 'no_show');
  await renderTourOverview(server, tour);
  await openStatusSheet('José Díaz');

  await pressButton('Checked-in');

  expect(screen.getByText('Checked in · 1 person')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('keeps the remark before the sync state in the changed row', async () => {
  server.addGuest(tour, { full_name: 'Rui Dias', booking_ref: 'B6YC2E', remark: 'Wheelchair' });
  await renderTourOverview(server, tour);

  await checkInOffline(server, 'Rui Dias');

  expect(screen.getByText('1 person · Wheelchair · Not synced')).toBeOnTheScreen();
});

it('is offered on Guest detail', async () => {
  await renderGuestDetail(server, jose);
  await pressButton('No-show');

  await pressButton('Undo');

  expect(server.database.events).toMatchObject([{ to_status: 'no_show' }, { to_status: 'booked' }]);
});
