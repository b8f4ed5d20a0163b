import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';

let page;
let tour;
let guestsByName;

test.beforeEach(async ({ partner, openApp }) => {
  ({ tour, guestsByName } = await createSampleTour(partner));
  await partner.supervisor.api.updateGuest(guestsByName['Amara Okafor'].id, { phone: '+447700900118' });
  page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await getButton(page, 'Close manifest').click();
});

test('typed confirmation, and a guest who is booked afterwards', async ({ partner }) => {
  await page.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await captureScreen(page, 'close');

  await partner.supervisor.api.createGuest(tour, { full_name: 'Mei Chen', phone: '+447700900731' });
  await expect(page.getByText(/^Mei Chen is new/)).toBeVisible();
  await captureScreen(page, 'close-new-guest');
});

test('missing confirmation, and offline', async () => {
  await getButton(page, 'Mark no-show & close').click();
  await expect(page.getByText('Type the word CLOSE to confirm.')).toBeVisible();
  await captureScreen(page, 'close-invalid');

  await page.setAirplaneMode(true);
  await submitCloseForm(page);
  await expect(page.getByText(/^Can’t reach the server/)).toBeVisible();
  await captureScreen(page, 'close-offline');
});

test('no booked guest, and saving', async ({ partner }) => {
  for (const name of ['Amara Okafor', 'Anna Müller', 'Haruto Sato', 'Niamh Mulligan']) {
    await partner.secondGuide.api.changeGuestStatus(guestsByName[name], 'checked_in');
  }
  await expect(page.getByText('Nobody left to check in')).toBeVisible();
  await captureScreen(page, 'close-empty');

  await page.route(`**/tours/${tour.id}/close`, () => {});
  await page.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await getButton(page, 'Close manifest').click();
  await expect(getButton(page, 'Close manifest')).toBeDisabled();
  await captureScreen(page, 'close-saving');
});
