import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const SAVE_LABEL = 'Save and show QR code';

let server, tour;

beforeEach(async () => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 10 });
  server.addGuest(tour, { party_size: 4, booking_ref: 'K7M4QX' });
  await renderApp(server, { user: server.supervisor, initialUrl: `/tours/${tour.id}/guests/new` });
  await fillField('Full name', 'Søren Lindqvist');
});

it('shows the seats left', () => {
  expect(screen.getByText('6 seats left on this tour.')).toBeOnTheScreen();
});

it('names the departure that the guest is added to', () => {
  expect(screen.getByText('Today 09:30 · Sintra Palaces')).toBeOnTheScreen();
});

it('shows the pass of the saved guest', async () => {
  await pressButton('One person more');

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('img', { name: 'QR code for Søren Lindqvist' })).toBeOnTheScreen();
  expect(screen.getByText('Party of 2')).toBeOnTheScreen();
});

it('saves a remark, which the pass omits', async () => {
  await fillField('Remark (optional)', 'Wheelchair');

  await pressButton(SAVE_LABEL);
  await screen.findByText('Guest pass');

  expect(server.database.guests.at(-1).remark).toBe('Wheelchair');
  expect(screen.queryByText(/Wheelchair/)).not.toBeOnTheScreen();
});

it('returns to an empty editor on "Add another"', async () => {
  await pressButton(SAVE_LABEL);

  await pressButton('Add another');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
});

it('generates a new QR token for the next guest', async () => {
  await pressButton(SAVE_LABEL);
  await pressButton('Add another');
  await fillField('Full name', 'Mei Chen');

  await pressButton(SAVE_LABEL);

  expect(new Set(server.database.guests.map((guest) => guest.qr_token)).size).toBe(3);
});

it('stores a pasted phone number as E.164', async () => {
  await fillField('Phone (optional)', '0044 (7700) 900-412');

  await pressButton(SAVE_LABEL);

  expect(server.database.guests[1].phone).toBe('+447700900412');
});

it('shows a number without a country code as read in the region of the phone', async () => {
  fireEvent.changeText(screen.getByLabelText('Phone (optional)'), '(202) 555-0123');

  expect(await screen.findByText('Will be saved as +1 202 555 0123.')).toBeOnTheScreen();
});

it('disables the decrement at a party size of 1', () => {
  expect(screen.getByRole('button', { name: 'One person fewer' })).toBeDisabled();
});

it('shows the error of each invalid field and sends no request', async () => {
  await fillField('Full name', ' ');
  await fillField('Phone (optional)', '+44 7911 12345');
  await fillField('Party size', '51');

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Enter the guest’s name.')).toBeOnTheScreen();
  expect(screen.getByText(/^This number is too short/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 1 to 50.')).toBeOnTheScreen();
  expect(server.listRequests('POST /guests')).toEqual([]);
});

it('explains a duplicate booking reference', async () => {
  server.refuseRequests('POST /guests', 'duplicate_booking_ref', { field: 'booking_ref' });
  await fillField('Booking reference (optional)', 'k7m4qx');

  await pressButton(SAVE_LABEL);

  expect(
    await screen.findByText('Another guest on this tour has this reference. Change it, or leave it blank.'),
  ).toBeOnTheScreen();
});

it('warns before the save when the party exceeds the seats left', async () => {
  await fillField('Party size', '7');

  expect(screen.getByText('Only 6 seats are left on this tour.')).toBeOnTheScreen();
});

it('shows the current seats left when another phone has just added a guest', async () => {
  await fillField('Party size', '3');
  server.dropSocketMessages();
  server.addGuest(tour, { party_size: 4 });
  server.refuseRequests('POST /guests', 'capacity_exceeded', { field: 'party_size' });

  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Only 2 seats are left on this tour.')).toBeOnTheScreen();
});
