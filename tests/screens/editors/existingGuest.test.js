import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setAirplaneMode } from '../../support/deviceEvents';
import { spyOnErrorLog } from '../../support/errorLog';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressDialogButton } from '../../support/userActions';

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 4 });
  guest = server.addGuest(tour, {
    full_name: 'Søren Lindqvist',
    phone: '+447700900412',
    party_size: 3,
    booking_ref: 'K7M4QX',
  });
});

async function openGuestDetail() {
  const app = await renderApp(server, { user: server.supervisor, initialUrl: `/tours/${tour.id}` });
  await act(async () => router.push(`/tours/${tour.id}/guests/${guest.id}`));
  return app;
}

it('saves an edit of a guest whose stored phone number is too short', async () => {
  guest.phone = '+44791112345';
  await openGuestDetail();
  await pressButton('Edit guest');
  await fillField('Full name', 'Søren Berg');

  await pressButton('Save guest');

  expect(guest).toMatchObject({ full_name: 'Søren Berg', phone: '+44791112345' });
});

describe('editing', () => {
  beforeEach(async () => {
    await openGuestDetail();
    await pressButton('Edit guest');
  });

  it('shows the change in Guest detail', async () => {
    await fillField('Full name', 'Søren Berg');

    await pressButton('Save guest');

    expect(await screen.findByRole('heading', { name: 'Søren Berg' })).toBeOnTheScreen();
  });

  it('shows a new remark in Guest detail', async () => {
    await fillField('Remark (optional)', 'Nut allergy');

    await pressButton('Save guest');

    expect(await screen.findByText('Nut allergy')).toBeOnTheScreen();
  });

  it('sends only the changed fields, so the QR token stays', async () => {
    await pressButton('One person fewer');

    await pressButton('Save guest');

    const [request] = server.listRequests('PATCH /guests/{guest_id}');
    expect(request.body).toEqual({ party_size: 2 });
  });

  it('removes a cleared phone number', async () => {
    await fillField('Phone (optional)', '');

    await pressButton('Save guest');

    expect(guest.phone).toBeNull();
  });

  it('counts the seats of the party itself when its size exceeds the capacity', async () => {
    server.refuseRequests('PATCH /guests/{guest_id}', 'capacity_exceeded', { field: 'party_size' });
    await fillField('Party size', '5');

    await pressButton('Save guest');

    expect(await screen.findByText('This tour has room for a party of 4 at most.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function deleteGuest() {
    await pressButton('More actions');
    await pressButton('Delete guest');
    await pressDialogButton('Delete Søren Lindqvist?', 'Delete guest');
  }

  it('returns to Tour overview without the booking', async () => {
    await openGuestDetail();

    await deleteGuest();

    expect(await screen.findByLabelText('Booked: 0 bookings')).toBeOnTheScreen();
  });

  it('shows the failure when the server is unreachable', async () => {
    await openGuestDetail();
    server.dropRequests('DELETE /guests/{guest_id}');

    await deleteGuest();

    expect(await screen.findByText(/^Couldn’t confirm that this was saved/)).toBeOnTheScreen();
  });
});

describe('pass', () => {
  async function openGuestPass() {
    const app = await openGuestDetail();
    await pressButton('Show QR pass');
    return app;
  }

  it('is shared as a PNG named after the booking reference', async () => {
    const { adapters } = await openGuestPass();

    await pressButton('Share image');

    const [, shareOptions] = adapters.shareImage.mock.lastCall;
    expect(shareOptions).toEqual({ fileName: 'pass-K7M4QX.png', title: 'Guest pass' });
  });

  it('warns while offline that it may be out of date', async () => {
    await openGuestPass();

    await setAirplaneMode(server, true);

    expect(await screen.findByText('You’re offline, so this pass may be out of date.')).toBeOnTheScreen();
  });

  it('reports a failure to share', async () => {
    const { adapters } = await openGuestPass();
    spyOnErrorLog();
    adapters.shareImage.mockRejectedValue(new Error('Failed to capture view snapshot'));

    await pressButton('Share image');

    expect(await screen.findByText('The image couldn’t be shared. Try again.')).toBeOnTheScreen();
  });

  it('has no "Add another" when it is opened from Guest detail', async () => {
    await openGuestPass();

    expect(screen.getByRole('button', { name: 'Share image' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add another' })).not.toBeOnTheScreen();
  });
});

it('offers no Edit or Delete on a closed tour', async () => {
  server.closeTour(tour);

  await openGuestDetail();

  expect(screen.getByRole('button', { name: 'Show QR pass' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete) guest$/ })).not.toBeOnTheScreen();
});
