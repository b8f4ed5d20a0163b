import { createBoardingTour } from '../support/boardingDay';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

let phone;
let tour;
let guestsByName;

test.beforeEach(async ({ partner, openPhone }) => {
  ({ tour, guestsByName } = await createBoardingTour(partner));
  phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await phone.setAirplaneMode(true);
  await checkInGuest(phone, 'Amara Okafor');
});

test('sync screen with pending changes, with an alert, and empty', async ({ partner }) => {
  await checkInGuest(phone, 'Anna Müller');
  await getButton(phone, 'Offline · 2 to sync').click();
  await expect(phone.getByText('2 changes pending')).toBeVisible();
  await captureScreen(phone, 'sync-pending');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Anna Müller'], 'checked_in');
  await phone.setAirplaneMode(false);
  await expect(getButton(phone, 'Dismiss')).toBeVisible();
  await captureScreen(phone, 'sync-alert');

  await getButton(phone, 'Dismiss').click();
  await expect(phone.getByText('All caught up')).toBeVisible();
  await captureScreen(phone, 'sync-empty');
});

test('pending change and alert on an open tour', async ({ partner }) => {
  await phone.getByText('R2HD8N').click();
  await expect(phone.getByText('By hand · Marta Reis')).toBeVisible();
  await captureScreen(phone, 'guest-detail-offline');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Amara Okafor'], 'checked_in');
  await phone.setAirplaneMode(false);
  await expect(getButton(phone, 'Dismiss')).toBeVisible();
  await captureScreen(phone, 'guest-detail-alert');

  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'overview-alert');
});

test('alert on a closed tour', async ({ partner }) => {
  await partner.secondGuide.api.closeTour(tour.id);
  await phone.setAirplaneMode(false);
  await expect(getButton(phone, 'Record as override')).toBeVisible();
  await captureScreen(phone, 'overview-closed-alert');

  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'tour-list-alert');
});
