import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { createOverrideNote, submitCloseForm } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';
import { getUnconfirmedNotice } from '../support/lostResponse';
import { captureScreen } from '../support/screenshots';

test.describe('closed tour', () => {
  let page;
  let tour;
  let guestsByName;
  let manifest;

  test.beforeEach(async ({ partner, openApp }) => {
    ({ tour, guestsByName } = await createSampleTour(partner));
    manifest = await partner.secondGuide.api.closeTour(tour.id);
    page = await openApp({ user: partner.supervisor });
    await openTourOverview(page, tour);
  });

  test('overview, manifest and reopen dialog with a note', async ({ partner }) => {
    await createOverrideNote(partner.guide, manifest, {
      guest_id: guestsByName['Amara Okafor'].id,
      new_status: 'checked_in',
    });
    await expect(page.getByRole('button', { name: /Amara Okafor.*Override note/ })).toBeVisible();
    await captureScreen(page, 'overview-closed');

    await getButton(page, 'Manifest').click();
    await expect(page.getByText('With overrides')).toBeVisible();
    await captureScreen(page, 'manifest');

    await getButton(page, 'Reopen').click();
    await expect(getButton(page, 'Reopen tour')).toBeVisible();
    await captureScreen(page, 'manifest-reopen-dialog');
  });

  test('manifest without notes offline, and reopened on another device', async ({ partner }) => {
    await getButton(page, 'Manifest').click();
    await page.setAirplaneMode(true);
    await expect(getButton(page, 'Offline')).toBeVisible();
    await captureScreen(page, 'manifest-offline');

    await partner.supervisor.api.reopenTour(tour.id);
    await page.setAirplaneMode(false);
    await expect(page.getByText('This tour is open')).toBeVisible();
    await captureScreen(page, 'manifest-reopened');
  });

  test('note with a guest search', async () => {
    await getButton(page, 'Add override note').click();
    await expect(page.getByText('0 / 500')).toBeVisible();
    await captureScreen(page, 'note-empty');

    await page.getByRole('searchbox').fill('mul');
    await expect(page.getByRole('button', { name: 'Pieter Mulder' })).toBeVisible();
    await captureScreen(page, 'note-search');

    await page.getByRole('searchbox').fill('Kowalski');
    await getButton(page, 'Add note').click();
    await expect(page.getByText(/^Say what happened/)).toBeVisible();
    await captureScreen(page, 'note-no-results-invalid');
  });

  test('completed note, offline and saving', async () => {
    await getButton(page, 'Add override note').click();
    await page.getByRole('searchbox', { name: 'Guest (optional)' }).fill('amara');
    await page.getByRole('button', { name: 'Amara Okafor' }).click();
    await page.getByRole('radio', { name: 'Checked-in' }).click();
    await page.getByLabel('What happened?').fill('Train was delayed. Joined the group at the Queluz stop.');
    await captureScreen(page, 'note');

    await page.setAirplaneMode(true);
    await getButton(page, 'Add note').click();
    await expect(getUnconfirmedNotice(page)).toBeVisible();
    await captureScreen(page, 'note-offline');

    await page.route('**/notes', () => {});
    await getButton(page, 'Add note').click();
    await expect(getButton(page, 'Add note')).toBeDisabled();
    await captureScreen(page, 'note-saving');
  });
});

test('80-character names', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour({ name: LONG_TOUR_NAME });
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await getButton(page, 'Close manifest').click();
  await page.getByText('Nobody left to check in').waitFor();
  await partner.supervisor.api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    booking_ref: 'GYG-2027-0108-ABCDEFGH',
    party_size: 48,
    phone: '+447700900412',
  });
  await expect(page.getByText(/is new on this list/)).toBeVisible();
  await captureScreen(page, 'close-long-names');

  await submitCloseForm(page);
  await getButton(page, 'Add override note').click();
  await page.getByRole('searchbox').fill('maria');
  await page.getByRole('button', { name: LONG_GUEST_NAME }).click();
  await page.getByRole('radio', { name: 'Checked-in' }).click();
  await page.getByLabel('What happened?').fill('The whole party waited at the wrong side of the square.');
  await captureScreen(page, 'note-long-names');

  await getButton(page, 'Add note').click();
  await expect(page.getByText('With overrides')).toBeVisible();
  await captureScreen(page, 'manifest-long-names');
});
