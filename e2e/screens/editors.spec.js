import { COMMAND_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '../../lib/domain/timeouts';
import { disableTimers } from '../support/timers';
import { getField } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';

test('new tour', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });

  await getButton(page, 'Create a tour').click();
  await expect(getField(page, 'Tour name')).toBeFocused();
  await captureScreen(page, 'tour-editor-empty');

  await getButton(page, 'Save tour').click();
  await expect(page.getByText('Enter a name for the tour.')).toBeVisible();
  await captureScreen(page, 'tour-editor-errors');

  await page.getByRole('button', { name: /^Date:/ }).click();
  await expect(page.getByRole('dialog', { name: 'Choose a date' })).toBeVisible();
  await captureScreen(page, 'tour-editor-date');
});

test('existing tour', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({
    name: 'Alfama Food Walk',
    departure_time: '14:15',
    meeting_point: 'Largo das Portas do Sol',
  });
  await api.createGuest(tour, { party_size: 8 });
  await api.createGuest(tour, { party_size: 6 });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/edit` });

  await getField(page, 'Departure time').fill('15:00');
  await expect(page.getByText('Sent passes show the old departure')).toBeVisible();
  await captureScreen(page, 'tour-editor-moved');

  await getField(page, 'Departure time').fill('14:15');
  await getField(page, 'Capacity').fill('12');
  await getButton(page, 'Save tour').click();
  await expect(page.getByText('14 people are already booked.')).toBeVisible();
  await captureScreen(page, 'tour-editor-capacity');

  await page.getByRole('button', { name: 'Delete tour' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'tour-editor-delete');

  await getButton(page, 'Cancel').click();
  await api.closeTour(tour.id);
  await expect(page.getByText('Reopen it to save changes.')).toBeVisible();
  await captureScreen(page, 'tour-editor-closed');
});

test('new guest', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour({ name: 'Sintra & Cabo da Roca', capacity: 6 });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/new` });

  await getField(page, 'Phone (optional)').fill('00447700900412');
  await getField(page, 'Party size').fill('3');
  await getField(page, 'Full name').fill('Søren Lindqvist');
  await captureScreen(page, 'guest-editor');

  await getField(page, 'Phone (optional)').fill('07911 12345');
  await getField(page, 'Party size').fill('12');
  await getButton(page, 'Save and show QR code').click();
  await expect(page.getByText('This number is too short')).toBeVisible();
  await captureScreen(page, 'guest-editor-errors');

  await getButton(page, 'Close').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'guest-editor-discard');
});

test('saving a guest', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const guest = guestsByName['Søren Lindqvist'];
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/${guest.id}/edit` });
  await getButton(page, 'One person more').click();

  await page.setAirplaneMode(true);
  await getButton(page, 'Save guest').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await captureScreen(page, 'guest-editor-offline');

  await page.setAirplaneMode(false);
  await disableTimers(page, REQUEST_TIMEOUT_MS);
  await disableTimers(page, COMMAND_TIMEOUT_MS);
  await page.route(`**/guests/${guest.id}`, () => {});
  await getButton(page, 'Save guest').click();
  await expect(getButton(page, 'Save guest')).toBeDisabled();
  await captureScreen(page, 'guest-editor-saving');
});

test('pass of an added guest', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/new` });

  await getField(page, 'Full name').fill('Søren Lindqvist');
  await getButton(page, 'Save and show QR code').click();
  await expect(getButton(page, 'Add another')).toBeVisible();
  await captureScreen(page, 'guest-pass-added');

  await page.setAirplaneMode(true);
  await expect(page.getByText('this pass may be out of date')).toBeVisible();
  await captureScreen(page, 'guest-pass-offline');
});

test('guest pass and deletion', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const guest = guestsByName['Niamh Mulligan'];
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/${guest.id}` });

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Delete guest')).toBeInViewport();
  await captureScreen(page, 'guest-detail-menu');

  await getButton(page, 'Delete guest').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'guest-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Show QR pass').click();
  await expect(getButton(page, 'Share image')).toBeVisible();
  await captureScreen(page, 'guest-pass');

  await partner.supervisor.api.deleteGuest(guest.id);
  await expect(page.getByRole('heading', { name: 'Guest not found' })).toBeVisible();
  await captureScreen(page, 'guest-pass-not-found');
});

test('editors and pass with 80-character names', async ({ partner, openApp }) => {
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
  const page = await openApp({ user: partner.supervisor });

  await page.goto(`/tours/${tour.id}/guests/${guest.id}/pass`);
  await expect(getButton(page, 'Share image')).toBeVisible();
  await captureScreen(page, 'guest-pass-long-names');

  await page.goto(`/tours/${tour.id}/edit`);
  await page.getByRole('button', { name: 'Delete tour' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'tour-editor-long-names');
});
