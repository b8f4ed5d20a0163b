import { createBoardingTour } from '../support/boardingDay';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';
import { captureScreen } from '../support/screenshots';

let phone;
let tour;
let guestsByName;

test.beforeEach(async ({ partner, openPhone }) => {
  ({ tour, guestsByName } = await createBoardingTour(partner));
  await partner.supervisor.api.updateGuest(guestsByName['Amara Okafor'].id, { phone: '+447700900118' });
  phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await getButton(phone, 'Close manifest').click();
});

test('typed confirmation, and a guest who is booked afterwards', async ({ partner }) => {
  await phone.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await captureScreen(phone, 'close');

  await partner.supervisor.api.createGuest(tour, { full_name: 'Mei Chen', phone: '+447700900731' });
  await expect(phone.getByText(/^Mei Chen is new/)).toBeVisible();
  await captureScreen(phone, 'close-new-guest');
});

test('missing confirmation, and offline', async () => {
  await getButton(phone, 'Mark no-show & close').click();
  await expect(phone.getByText('Type the word CLOSE to confirm.')).toBeVisible();
  await captureScreen(phone, 'close-invalid');

  await phone.setAirplaneMode(true);
  await submitCloseForm(phone);
  await expect(phone.getByText(/^Can’t reach the server/)).toBeVisible();
  await captureScreen(phone, 'close-offline');
});

test('no booked guest, and saving', async ({ partner }) => {
  for (const name of ['Amara Okafor', 'Anna Müller', 'Haruto Sato', 'Niamh Mulligan']) {
    await partner.secondGuide.api.changeGuestStatus(guestsByName[name], 'checked_in');
  }
  await expect(phone.getByText('Nobody left to check in')).toBeVisible();
  await captureScreen(phone, 'close-empty');

  await phone.route(`**/tours/${tour.id}/close`, () => {});
  await phone.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await getButton(phone, 'Close manifest').click();
  await expect(getButton(phone, 'Close manifest')).toBeDisabled();
  await captureScreen(phone, 'close-saving');
});
