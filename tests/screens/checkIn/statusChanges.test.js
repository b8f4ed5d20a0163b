import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { arrangeOpenTour, openStatusSheet, renderTourOverview } from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { fillField, pressButton } from '../../support/userActions';

let server, tour, ana, jose;

beforeEach(() => {
  ({ server, tour, ana, jose } = arrangeOpenTour());
});

describe('row of a booked guest', () => {
  beforeEach(() => renderTourOverview(server, tour));

  it('opens Guest detail and changes nothing', async () => {
    await userEvent.press(screen.getByText('José Díaz'));

    expect(screen).toHavePathname(`/tours/${tour.id}/guests/${jose.id}`);
    expect(server.database.events).toEqual([]);
  });

  it('counts a party of 4 as 1 booking and 4 people before the server responds', async () => {
    server.dropRequests('POST /sync');

    await pressButton('Check in Ana de la Cruz');

    expect(screen.getByLabelText('Checked-in: 1 booking')).toBeOnTheScreen();
    expect(screen.getByText('4 of 6 people · 66%')).toBeOnTheScreen();
  });

  it('confirms a check-in with haptic feedback', async () => {
    await pressButton('Check in José Díaz');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('sends one action for a double tap', async () => {
    const button = screen.getByLabelText('Check in José Díaz');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(server.database.syncResults).toMatchObject([{ status: 'applied' }]);
  });

  it('opens the status sheet, which can call the guest, from its party size', async () => {
    await pressButton('4 people. Options for Ana de la Cruz');

    await pressButton('Call Ana de la Cruz');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900412');
  });

  it('opens the status sheet on a long press', async () => {
    await userEvent.longPress(screen.getByText('José Díaz'));

    await pressButton('No-show');

    expect(jose.status).toBe('no_show');
  });

  it('selects the search text after a check-in, so that typing replaces it', async () => {
    await fillField('Search guests', 'diaz');

    await pressButton('Check in José Díaz');

    expect(screen.getByLabelText('Search guests')).toHaveProp('selection', { start: 0, end: 4 });
  });
});

describe('two guests with the same name', () => {
  let sameNameGuests;

  beforeEach(async () => {
    sameNameGuests = ['MG-1', 'MG-2'].map((booking_ref) =>
      server.addGuest(tour, { full_name: 'Maria Garcia', booking_ref }),
    );
    await renderTourOverview(server, tour);
    await fillField('Search guests', 'maria garcia');
  });

  it('shows the reference of each', () => {
    expect(screen.getByText('MG-1')).toBeOnTheScreen();
    expect(screen.getByText('MG-2')).toBeOnTheScreen();
  });

  it('checks each in separately', async () => {
    await userEvent.press(screen.getAllByLabelText('Check in Maria Garcia')[1]);

    expect(sameNameGuests).toMatchObject([{ status: 'booked' }, { status: 'checked_in' }]);
  });
});

describe('status sheet of a checked-in guest', () => {
  beforeEach(async () => {
    server.changeGuestStatus(ana, 'checked_in');
    await renderTourOverview(server, tour);
    await openStatusSheet('Ana de la Cruz');
  });

  it('applies a status and closes', async () => {
    await pressButton('Back to booked');

    expect(ana.status).toBe('booked');
    expect(screen.queryByText('Back to booked')).not.toBeOnTheScreen();
  });

  it('bases its change on the version at which it opened', async () => {
    const versionAtOpen = ana.version;
    server.changeGuestStatus(ana, 'rejected');
    await advanceTime(0);

    await pressButton('Back to booked');

    expect(server.listRequests('POST /sync').at(-1).body.actions).toMatchObject([
      { payload: { base_version: versionAtOpen } },
    ]);
  });

  it('closes when another phone closes the manifest', async () => {
    server.closeTour(tour);
    await advanceTime(0);

    expect(screen.queryByText('Back to booked')).not.toBeOnTheScreen();
  });
});

describe('check-in of a rejected guest', () => {
  beforeEach(async () => {
    server.changeGuestStatus(jose, 'rejected', { rejectReason: 'Unpaid booking' });
    await renderTourOverview(server, tour);
    await openStatusSheet('José Díaz');
    await pressButton('Checked-in');
  });

  it('shows the reason before it changes the status', () => {
    expect(screen.getByText('Reason: Unpaid booking')).toBeOnTheScreen();
    expect(jose.status).toBe('rejected');
  });

  it('is applied after confirmation', async () => {
    await pressButton('Check in anyway');

    expect(jose.status).toBe('checked_in');
  });

  it('restores the reason on Undo', async () => {
    await pressButton('Check in anyway');

    await pressButton('Undo');

    expect(jose).toMatchObject({ status: 'rejected', reject_reason: 'Unpaid booking' });
  });
});
