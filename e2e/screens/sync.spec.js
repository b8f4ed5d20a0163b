import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';
import { getApiUrl } from '../support/server';

let page;
let tour;
let guestsByName;

test.beforeEach(async ({ partner, openApp }) => {
  ({ tour, guestsByName } = await createSampleTour(partner));
  page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await page.setAirplaneMode(true);
  await checkInGuest(page, 'Amara Okafor');
});

test('sync screen with pending changes, with an alert, and empty', async ({ partner }) => {
  await checkInGuest(page, 'Anna Müller');
  await getButton(page, 'Offline · 2 to sync').click();
  await expect(page.getByText('2 changes pending')).toBeVisible();
  await captureScreen(page, 'sync-pending');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Anna Müller'], 'checked_in');
  await page.setAirplaneMode(false);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'sync-alert');

  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'sync-empty');
});

test('pending change during a server error', async () => {
  const json = { code: 'internal_error', message: 'unexpected server error' };
  await page.route(`${getApiUrl(0)}/**`, (route) => route.fulfill({ status: 500, json }));
  await page.setAirplaneMode(false);
  await expect(getButton(page, 'Server error · 1 to sync')).toBeVisible();
  await captureScreen(page, 'overview-server-error');

  await getButton(page, 'Server error · 1 to sync').click();
  await expect(page.getByText('1 change pending')).toBeVisible();
  await captureScreen(page, 'sync-server-error');
});

test('pending change and alert on an open tour', async ({ partner }) => {
  await page.getByText('Amara Okafor').click();
  await expect(page.getByText('By hand · Marta Reis')).toBeVisible();
  await captureScreen(page, 'guest-detail-offline');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Amara Okafor'], 'checked_in');
  await page.setAirplaneMode(false);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'guest-detail-alert');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'overview-alert');
});

test('alert on a closed tour', async ({ partner }) => {
  await partner.secondGuide.api.closeTour(tour.id);
  await page.setAirplaneMode(false);
  await expect(page.getByText('1 check-in synced after the close')).toBeVisible();
  await captureScreen(page, 'overview-closed-alert');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'tour-list-alert');
});
