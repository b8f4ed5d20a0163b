import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { arrangeOpenTour, renderGuestDetail } from '../../support/checkInScenario';
import { setAirplaneMode } from '../../support/deviceEvents';
import { spyOnErrorLog } from '../../support/errorLog';
import { pressButton } from '../../support/userActions';

const STATUS_BUTTON_NAME = /^(Checked-in|No-show|Rejected|Back to booked)$/;

let server, tour, ana, jose;

beforeEach(() => {
  ({ server, tour, ana, jose } = arrangeOpenTour());
});

function listStatusButtonLabels(stateFilter) {
  return screen
    .getAllByRole('button', { name: STATUS_BUTTON_NAME, ...stateFilter })
    .map((button) => button.props.accessibilityLabel);
}

it('shows the booking reference, party size and phone', async () => {
  await renderGuestDetail(server, ana);

  expect(screen.getByText('R2HD8N')).toBeOnTheScreen();
  expect(screen.getByText('4 people')).toBeOnTheScreen();
  expect(screen.getByText('+44 7700 900412')).toBeOnTheScreen();
});

it('enables only the allowed transitions', async () => {
  await renderGuestDetail(server, server.addGuest(tour, { status: 'checked_in' }));

  expect(listStatusButtonLabels({ disabled: false })).toEqual(['Rejected', 'Back to booked']);
});

it('keeps disabled status buttons in their positions', async () => {
  await renderGuestDetail(server, ana);

  await pressButton('No-show');

  expect(listStatusButtonLabels()).toEqual(['Checked-in', 'No-show', 'Rejected', 'Back to booked']);
});

it('explains a disabled status button', async () => {
  await renderGuestDetail(server, ana);

  await pressButton('Checked-in');

  expect(screen.getByText('To mark a no-show, set this guest back to booked first.')).toBeOnTheScreen();
});

it('shows who, how, when and why in the history after a cold start offline', async () => {
  server.changeGuestStatus(ana, 'rejected', { rejectReason: 'No valid ID' });
  const { restartApp } = await renderGuestDetail(server, ana);
  await setAirplaneMode(server, true);

  await restartApp(`/tours/${tour.id}/guests/${ana.id}`);

  expect(screen.getByText('By hand · Tiago Melo\nReason: No valid ID')).toBeOnTheScreen();
  expect(screen.getByText('08:14')).toBeOnTheScreen();
});

it('marks a history entry that is waiting to sync', async () => {
  await renderGuestDetail(server, ana);
  await setAirplaneMode(server, true);

  await pressButton('No-show');

  expect(screen.getByText('By hand · Marta Reis\nWaiting to sync')).toBeOnTheScreen();
});

it('shows the check-in time in the time zone of the partner', async () => {
  jest.setSystemTime(new Date('2027-01-08T16:42:00Z'));
  ({ server, ana } = arrangeOpenTour({ time_zone: 'America/Los_Angeles' }));
  await renderGuestDetail(server, ana);

  await pressButton('Checked-in');

  expect(screen.getByText('Checked in at 08:42')).toBeOnTheScreen();
});

it.each([
  ['Call Ana de la Cruz', 'tel:+447700900412'],
  ['Text Ana de la Cruz', 'sms:+447700900412'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  await renderGuestDetail(server, ana);

  await pressButton(buttonName);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('reports a call that the device cannot start', async () => {
  spyOnErrorLog();
  Linking.openURL.mockRejectedValueOnce(new Error('no handler for scheme tel'));
  await renderGuestDetail(server, ana);

  await pressButton('Call Ana de la Cruz');

  expect(screen.getByText('The call couldn’t be started.')).toBeOnTheScreen();
});

it('offers no call for a guest without a phone', async () => {
  await renderGuestDetail(server, jose);

  expect(screen.getByText('Not given')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Call José Díaz')).not.toBeOnTheScreen();
});

it('says that the guest was deleted on another phone', async () => {
  await renderGuestDetail(server, ana);

  server.sendRequestAs(server.supervisor, 'DELETE', `/guests/${ana.id}`);

  expect(await screen.findByText('Guest not found')).toBeOnTheScreen();
});

it('says that the tour was deleted on another phone', async () => {
  await renderGuestDetail(server, ana);

  server.sendRequestAs(server.supervisor, 'DELETE', `/tours/${tour.id}`);

  expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
});
