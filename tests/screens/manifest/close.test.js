import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, setAirplaneMode } from '../../support/deviceEvents';
import { arrangePartlyCheckedInTour, submitCloseForm } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const CLOSE_ROUTE = 'POST /tours/{tour_id}/close';

let server, tour, tourPath, bookedGuest;

beforeEach(async () => {
  ({ server, tour, tourPath, bookedGuest } = arrangePartlyCheckedInTour());
  await renderApp(server, { initialUrl: tourPath });
});

describe('without pending actions', () => {
  beforeEach(() => pressButton('Close manifest'));

  it('shows the counts', () => {
    expect(screen.getByText(/^4 of 6 people/)).toBeOnTheScreen();
    expect(screen.getByText('1 booking will be marked no-show')).toBeOnTheScreen();
  });

  it('lists only the booked guests', () => {
    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Chloé Dubois')).not.toBeOnTheScreen();
  });

  it('calls a booked guest', async () => {
    await pressButton('Call Amara Okafor');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900412');
  });

  it('returns to the open tour on Cancel', async () => {
    await fillField('Type CLOSE to confirm', 'CLOSE');

    await pressButton('Cancel');

    expect(screen).toHavePathname(tourPath);
    expect(tour.status).toBe('open');
  });

  it('refuses any other word than CLOSE', async () => {
    await submitCloseForm('CLOSED');

    expect(await screen.findByText('Type the word CLOSE to confirm.')).toBeOnTheScreen();
    expect(tour.status).toBe('open');
  });

  it('does not submit on the return key', async () => {
    await fillField('Type CLOSE to confirm', 'CLOSE');

    fireEvent(screen.getByLabelText('Type CLOSE to confirm'), 'submitEditing');
    await advanceTime(0);

    expect(tour.status).toBe('open');
  });

  it('closes a tour that has no booked guest', async () => {
    server.changeGuestStatus(bookedGuest, 'checked_in');
    await screen.findByText('Nobody left to check in');

    await fillField('Type CLOSE to confirm', 'CLOSE');
    await pressButton('Close manifest');

    expect(await screen.findByLabelText('Checked in at close: 6 people')).toBeOnTheScreen();
  });

  it('returns from the new manifest to Tour overview', async () => {
    await submitCloseForm();

    await pressButton('Back');

    expect(screen).toHavePathname(tourPath);
  });

  it('offers no Cancel while the request is in flight', async () => {
    server.dropSocketMessages();
    server.delayResponses(CLOSE_ROUTE, 5000);

    await submitCloseForm();

    expect(screen.getByRole('button', { name: /no-show & close/i })).toBeBusy();
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('says that closing needs a signal when offline', async () => {
    await setAirplaneMode(server, true);

    expect(await screen.findByText(/Closing needs a signal\.$/)).toBeOnTheScreen();
  });

  it('replaces the offline warning with a retry message after a press', async () => {
    await setAirplaneMode(server, true);

    await submitCloseForm();

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.queryByText(/offline/)).not.toBeOnTheScreen();
  });

  it('retries a failed close with one tap', async () => {
    server.refuseRequests(CLOSE_ROUTE, 'service_unavailable', { times: 1 });
    await submitCloseForm();
    await screen.findByText(/^The server is having trouble/);

    await pressButton(/no-show & close/i);

    expect(await screen.findByText('Closed at 08:14 by Marta Reis')).toBeOnTheScreen();
  });

  it('navigates to the manifest when the response is lost', async () => {
    server.dropSocketMessages();
    server.dropResponses(CLOSE_ROUTE);

    await submitCloseForm();

    expect(await screen.findByText('Closed at 08:14 by Marta Reis')).toBeOnTheScreen();
  });

  it('navigates to the manifest when another guide closed first', async () => {
    server.dropSocketMessages();
    server.closeTour(tour);

    await submitCloseForm();

    expect(await screen.findByText('Closed at 08:14 by Tiago Melo')).toBeOnTheScreen();
  });
});

describe('with a pending check-in', () => {
  let removeFault;

  beforeEach(async () => {
    removeFault = server.dropRequests('POST /sync');
    await pressButton('Check in Amara Okafor');
    await pressButton('Close manifest');
    await fillField('Type CLOSE to confirm', 'CLOSE');
  });

  it('sends the check-in before the close', async () => {
    removeFault();

    await pressButton('Close manifest');

    expect(await screen.findByLabelText('Checked in at close: 6 people')).toBeOnTheScreen();
  });

  it('shows the change instead of closing when the check-in is refused', async () => {
    server.dropSocketMessages();
    server.sendRequestAs(server.supervisor, 'DELETE', `/guests/${bookedGuest.id}`);
    removeFault();

    await pressButton('Close manifest');

    expect(await screen.findByText('Amara Okafor was deleted. Check, then confirm again.')).toBeOnTheScreen();
    expect(tour.status).toBe('open');
  });

  it('names the outage once when the check-in cannot be sent offline', async () => {
    await setAirplaneMode(server, true);

    await pressButton('Close manifest');

    expect(await screen.findByText(/offline/)).toHaveTextContent(/^Your latest changes haven’t synced yet/);
  });

  it('does not close while the check-in cannot be sent', async () => {
    await pressButton('Close manifest');

    expect(await screen.findByText(/^Your latest changes haven’t synced yet/)).toBeOnTheScreen();
    expect(server.listRequests(CLOSE_ROUTE)).toEqual([]);
  });
});
