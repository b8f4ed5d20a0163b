import { screen } from '@testing-library/react-native';

import { arrangePartlyCheckedInTour } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressDialogButton } from '../../support/userActions';

let server, guest, guestPath;

beforeEach(() => {
  ({ server, bookedGuest: guest } = arrangePartlyCheckedInTour());
  guestPath = `/tours/${guest.tour_id}/guests/${guest.id}`;
});

/** The check-in sends no socket message, so the tour cache still has the guest as booked. */
function checkInOnAnotherDevice() {
  server.dropSocketMessages();
  server.changeGuestStatus(guest, 'checked_in');
}

it('explains the way out when the deletion of a checked-in guest is refused', async () => {
  await renderApp(server, { user: server.supervisor, initialUrl: guestPath });
  await pressButton('More actions');
  await pressButton('Delete guest');
  checkInOnAnotherDevice();
  server.refuseRequests('DELETE /guests/{guest_id}', 'guest_checked_in');

  await pressDialogButton('Delete Amara Okafor?', 'Delete guest');

  expect(await screen.findByText(/set them back to booked, then delete them/)).toBeOnTheScreen();
});

describe('raising the party size of a checked-in guest', () => {
  beforeEach(async () => {
    await renderApp(server, { user: server.supervisor, initialUrl: `${guestPath}/edit` });
    await fillField('Party size', '7');
    checkInOnAnotherDevice();
    await pressButton('Save guest');
  });

  it('asks first, and names the new head count', async () => {
    expect(await screen.findByText(/changes the head count from 6 to 11/)).toBeOnTheScreen();
    expect(guest.party_size).toBe(2);
  });

  it('saves after the confirmation', async () => {
    await pressButton('Change head count');

    expect(await screen.findByText(/^Guest saved/)).toBeOnTheScreen();
    expect(guest.party_size).toBe(7);
  });
});
