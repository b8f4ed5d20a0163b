import { createBoardingTour } from '../support/boardingDay';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { createOverrideNote, submitCloseForm } from '../support/manifestActions';
import { captureScreen } from '../support/screenshots';

test.describe('closed tour', () => {
  let phone;
  let tour;
  let guestsByName;
  let manifest;

  test.beforeEach(async ({ partner, openPhone }) => {
    ({ tour, guestsByName } = await createBoardingTour(partner));
    manifest = await partner.secondGuide.api.closeTour(tour.id);
    phone = await openPhone({ user: partner.supervisor });
    await openTourOverview(phone, tour);
  });

  test('overview, manifest and reopen dialog with a note', async ({ partner }) => {
    await createOverrideNote(partner.guide, manifest, {
      guest_id: guestsByName['Amara Okafor'].id,
      new_status: 'checked_in',
    });
    await expect(phone.getByRole('button', { name: /Amara Okafor.*Override note/ })).toBeVisible();
    await captureScreen(phone, 'overview-closed');

    await getButton(phone, 'Manifest').click();
    await expect(phone.getByText('With overrides')).toBeVisible();
    await captureScreen(phone, 'manifest');

    await getButton(phone, 'Reopen').click();
    await expect(getButton(phone, 'Reopen tour')).toBeVisible();
    await captureScreen(phone, 'manifest-reopen-dialog');
  });

  test('manifest without notes offline, and reopened on another phone', async ({ partner }) => {
    await getButton(phone, 'Manifest').click();
    await phone.setAirplaneMode(true);
    await expect(getButton(phone, 'Offline')).toBeVisible();
    await captureScreen(phone, 'manifest-offline');

    await partner.supervisor.api.reopenTour(tour.id);
    await phone.setAirplaneMode(false);
    await expect(phone.getByText('This tour is open')).toBeVisible();
    await captureScreen(phone, 'manifest-reopened');
  });

  test('note with a guest search', async () => {
    await getButton(phone, 'Add override note').click();
    await expect(phone.getByText('0 / 500')).toBeVisible();
    await captureScreen(phone, 'note-empty');

    await phone.getByRole('searchbox').fill('mul');
    await expect(phone.getByRole('button', { name: 'Pieter Mulder' })).toBeVisible();
    await captureScreen(phone, 'note-search');

    await phone.getByRole('searchbox').fill('Kowalski');
    await getButton(phone, 'Add note').click();
    await expect(phone.getByText(/^Say what happened/)).toBeVisible();
    await captureScreen(phone, 'note-no-results-invalid');
  });

  test('completed note, offline and saving', async () => {
    await getButton(phone, 'Add override note').click();
    await phone.getByRole('searchbox', { name: 'Guest (optional)' }).fill('amara');
    await phone.getByRole('button', { name: 'Amara Okafor' }).click();
    await phone.getByRole('radio', { name: 'Checked-in' }).click();
    await phone.getByLabel('What happened?').fill('Train was delayed. Joined the group at the Queluz stop.');
    await captureScreen(phone, 'note');

    await phone.setAirplaneMode(true);
    await getButton(phone, 'Add note').click();
    await expect(phone.getByText(/^Can’t reach the server/)).toBeVisible();
    await captureScreen(phone, 'note-offline');

    await phone.route('**/notes', () => {});
    await getButton(phone, 'Add note').click();
    await expect(getButton(phone, 'Add note')).toBeDisabled();
    await captureScreen(phone, 'note-saving');
  });
});

test('80-character names', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour({ name: LONG_TOUR_NAME });
  const phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await getButton(phone, 'Close manifest').click();
  await phone.getByText('Nobody left to check in').waitFor();
  await partner.supervisor.api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    party_size: 48,
    phone: '+447700900412',
  });
  await expect(phone.getByText(/is new on this list/)).toBeVisible();
  await captureScreen(phone, 'close-long-names');

  await submitCloseForm(phone);
  await getButton(phone, 'Add override note').click();
  await phone.getByRole('searchbox').fill('maria');
  await phone.getByRole('button', { name: LONG_GUEST_NAME }).click();
  await phone.getByRole('radio', { name: 'Checked-in' }).click();
  await phone.getByLabel('What happened?').fill('The whole party waited at the wrong side of the square.');
  await captureScreen(phone, 'note-long-names');

  await getButton(phone, 'Add note').click();
  await expect(phone.getByText('With overrides')).toBeVisible();
  await captureScreen(phone, 'manifest-long-names');
});
