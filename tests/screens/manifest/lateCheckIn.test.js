import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '../../support/deviceEvents';
import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const ALERT_MESSAGE = 'Tiago Melo closed the manifest before Amara Okafor’s 08:14 check-in could sync.';

describe('a check-in that syncs after the close', () => {
  beforeEach(async () => {
    const { server, tour, tourPath } = arrangePartlyCheckedInTour();
    await renderApp(server, { initialUrl: tourPath });
    await setAirplaneMode(server, true);
    await pressButton('Check in Amara Okafor');
    jest.setSystemTime(new Date('2027-01-08T09:40:00Z'));
    server.closeTour(tour);
    await setAirplaneMode(server, false);
    await screen.findByText(ALERT_MESSAGE);
  });

  it('reverts the guest to no-show', () => {
    expect(screen.getByRole('button', { name: /R2HD8N/ })).toHaveTextContent(/No-show/);
  });

  it('prefills the override with the guest, the status and the original time', async () => {
    await pressButton('Record as override');

    expect(await screen.findByLabelText(/^Amara Okafor, No-show/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Checked-in' })).toBeChecked();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(
      'Checked in at 08:14. The manifest was closed before this could sync.',
    );
  });

  it('dismisses the alert when the override is saved', async () => {
    await pressButton('Record as override');

    await pressButton('Add note');

    expect(await screen.findByLabelText('Checked-in: 2 bookings')).toBeOnTheScreen();
    expect(screen.queryByText(ALERT_MESSAGE)).not.toBeOnTheScreen();
  });

  it('keeps the alert when the note is saved without its guest', async () => {
    await pressButton('Record as override');
    await pressButton(/Remove from this note/);

    await pressButton('Add note');

    expect(await screen.findByText(ALERT_MESSAGE)).toBeOnTheScreen();
  });
});

it('offers no override for a late check-in that was undone', async () => {
  const { server, tour, tourPath } = arrangePartlyCheckedInTour();
  await renderApp(server, { initialUrl: tourPath });
  await setAirplaneMode(server, true);
  await pressButton('Check in Amara Okafor');
  await pressButton('Undo');
  server.closeTour(tour);
  await setAirplaneMode(server, false);
  await pressButton('Review all');

  await pressButton('Record as override');

  expect(await screen.findByRole('radio', { name: 'Booked' })).toBeChecked();
});
