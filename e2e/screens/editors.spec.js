import { getField } from '../support/accountActions';
import { createBoardingTour } from '../support/boardingDay';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { captureScreen } from '../support/screenshots';

test('new tour', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.supervisor });

  await getButton(phone, 'Create a tour').click();
  await expect(getField(phone, 'Tour name')).toBeFocused();
  await captureScreen(phone, 'tour-editor-empty');

  await getButton(phone, 'Save tour').click();
  await expect(phone.getByText('Enter a name for the tour.')).toBeVisible();
  await captureScreen(phone, 'tour-editor-errors');

  await phone.getByRole('button', { name: /^Date:/ }).click();
  await expect(phone.getByRole('dialog', { name: 'Choose a date' })).toBeVisible();
  await captureScreen(phone, 'tour-editor-date');
});

test('existing tour', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({
    name: 'Alfama Food Walk',
    departure_time: '14:15',
    meeting_point: 'Largo das Portas do Sol',
  });
  await api.createGuest(tour, { party_size: 8 });
  await api.createGuest(tour, { party_size: 6 });
  const phone = await openPhone({ user: partner.supervisor });
  await phone.goto(`/tours/${tour.id}/edit`);

  await getField(phone, 'Capacity').fill('12');
  await getButton(phone, 'Save tour').click();
  await expect(phone.getByText('14 people are already booked.')).toBeVisible();
  await captureScreen(phone, 'tour-editor-capacity');

  await phone.getByRole('button', { name: 'Delete tour' }).click();
  await expect(phone.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'tour-editor-delete');

  await getButton(phone, 'Cancel').click();
  await api.closeTour(tour.id);
  await expect(phone.getByText('Reopen it to change this tour')).toBeVisible();
  await captureScreen(phone, 'tour-editor-closed');
});

test('new guest', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour({ name: 'Sintra & Cabo da Roca', capacity: 6 });
  const phone = await openPhone({ user: partner.supervisor });
  await phone.goto(`/tours/${tour.id}/guests/new`);

  await getField(phone, 'Phone (optional)').fill('00447700900412');
  await getField(phone, 'Party size').fill('3');
  await getField(phone, 'Full name').fill('Søren Lindqvist');
  await captureScreen(phone, 'guest-editor');

  await getField(phone, 'Phone (optional)').fill('07700 900412');
  await getField(phone, 'Party size').fill('12');
  await getButton(phone, 'Save and show QR code').click();
  await expect(phone.getByText('Add the country code')).toBeVisible();
  await captureScreen(phone, 'guest-editor-errors');

  await getButton(phone, 'Close').click();
  await expect(phone.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'guest-editor-discard');
});

test('saving a guest', async ({ partner, openPhone }) => {
  const { tour, guestsByName } = await createBoardingTour(partner);
  const guest = guestsByName['Søren Lindqvist'];
  const phone = await openPhone({ user: partner.supervisor });
  await phone.goto(`/tours/${tour.id}/guests/${guest.id}/edit`);
  await getButton(phone, 'One person more').click();

  await phone.setAirplaneMode(true);
  await getButton(phone, 'Save guest').click();
  await expect(phone.getByRole('alert')).toContainText('Can’t reach the server');
  await captureScreen(phone, 'guest-editor-offline');

  await phone.route(`**/guests/${guest.id}`, () => {});
  await getButton(phone, 'Save guest').click();
  await expect(getButton(phone, 'Save guest')).toBeDisabled();
  await captureScreen(phone, 'guest-editor-saving');
});

test('guest pass and deletion', async ({ partner, openPhone }) => {
  const { tour, guestsByName } = await createBoardingTour(partner);
  const guest = guestsByName['Niamh Mulligan'];
  const phone = await openPhone({ user: partner.supervisor });
  await phone.goto(`/tours/${tour.id}/guests/${guest.id}`);

  await getButton(phone, 'Delete guest').click();
  await expect(phone.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'guest-delete');

  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Show QR pass').click();
  await expect(getButton(phone, 'Share image')).toBeVisible();
  await captureScreen(phone, 'guest-pass');

  await partner.supervisor.api.deleteGuest(guest.id);
  await expect(phone.getByRole('heading', { name: 'Guest not found' })).toBeVisible();
  await captureScreen(phone, 'guest-pass-not-found');
});

test('editors and pass with 80-character names', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({
    name: LONG_TOUR_NAME,
    meeting_point: 'Praça dos Restauradores, by the obelisk, opposite the Hard Rock Cafe',
  });
  const guest = await api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    party_size: 12,
    booking_ref: 'AGENCY-2027-0001-WMW-0000-123456',
  });
  const phone = await openPhone({ user: partner.supervisor });

  await phone.goto(`/tours/${tour.id}/guests/${guest.id}/pass`);
  await expect(getButton(phone, 'Share image')).toBeVisible();
  await captureScreen(phone, 'guest-pass-long-names');

  await phone.goto(`/tours/${tour.id}/edit`);
  await phone.getByRole('button', { name: 'Delete tour' }).click();
  await expect(phone.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'tour-editor-long-names');
});
