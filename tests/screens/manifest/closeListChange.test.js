import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../support/deviceEvents';
import { arrangePartlyCheckedInTour, submitCloseForm } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

let server, tour, tourPath, bookedGuest, checkedInGuest;

beforeEach(async () => {
  ({ server, tour, tourPath, bookedGuest, checkedInGuest } = arrangePartlyCheckedInTour());
  await renderApp(server, { initialUrl: `${tourPath}/close` });
  await fillField('Type CLOSE to confirm', 'CLOSE');
});

describe('a guest who is added after CLOSE was typed', () => {
  beforeEach(async () => {
    server.addGuest(tour, { full_name: 'Haruto Sato' });
    await advanceTime(0);
  });

  it('clears the confirmation', () => {
    expect(screen.getByLabelText('Type CLOSE to confirm')).toHaveDisplayValue('');
  });

  it('is the only guest marked as new', () => {
    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Haruto Sato is new on this list. Check it, then type CLOSE.',
    );
  });

  it('becomes a no-show after a new confirmation', async () => {
    await submitCloseForm();

    expect(await screen.findByRole('button', { name: /Haruto Sato/ })).toHaveTextContent(/No-show/);
  });
});

describe('a change that is not in the tour cache at the press', () => {
  beforeEach(() => server.dropSocketMessages());

  it('names an added guest', async () => {
    server.addGuest(tour, { full_name: 'Haruto Sato' });

    await pressButton(/no-show & close/i);

    expect(await screen.findByText(/^Haruto Sato was added\./)).toBeOnTheScreen();
  });

  it('closes at the second press', async () => {
    server.changeGuestStatus(checkedInGuest, 'rejected');
    await pressButton(/no-show & close/i);
    await screen.findByText(/^Chloé Dubois is now rejected\./);

    await pressButton(/no-show & close/i);

    expect(await screen.findByLabelText('Checked in at close: 0 people')).toBeOnTheScreen();
  });
});

it('treats a guest who left the list and returned as new', async () => {
  server.changeGuestStatus(bookedGuest, 'checked_in');
  await screen.findByText('Nobody left to check in');

  server.changeGuestStatus(bookedGuest, 'booked');

  expect(await screen.findByText(/^Amara Okafor is new on this list/)).toBeOnTheScreen();
});

it('counts several new guests', async () => {
  server.addGuest(tour, { full_name: 'Haruto Sato' });
  server.changeGuestStatus(checkedInGuest, 'booked');

  expect(await screen.findByText(/^2 bookings are new on this list/)).toBeOnTheScreen();
});

it('keeps the confirmation when a guest leaves the list', async () => {
  server.changeGuestStatus(bookedGuest, 'checked_in');
  await screen.findByText('Nobody left to check in');

  expect(screen.getByLabelText('Type CLOSE to confirm')).toHaveDisplayValue('CLOSE');
});
