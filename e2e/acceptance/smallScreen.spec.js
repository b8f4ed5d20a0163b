import { formatQrPayload } from '../../lib/domain/qrPayload';
import { confirmDialog, openStaffAccount } from '../support/accountActions';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { enableFontScaling, setFontScale } from '../support/fontScale';
import { LONG_GUEST_NAME, LONG_REMARK } from '../support/longNames';
import { createSampleTour } from '../support/sampleTours';
import { openScanner, scanPass } from '../support/scannerActions';

const SMALL_VIEWPORT = { width: 320, height: 640 };

let api, tour, page;

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  page = await openApp({ user: partner.supervisor, viewport: SMALL_VIEWPORT });
});

test('Undo on Guest detail needs no scroll', async () => {
  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, remark: LONG_REMARK });
  await page.goto(`/tours/${tour.id}/guests/${guest.id}`);

  await getButton(page, 'No-show').tap();

  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

test('the scanner shows the longest remark in full under the longest name', async () => {
  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, remark: LONG_REMARK });
  await openScanner(page, tour);

  await scanPass(page, guest);

  await expect(page.getByText(LONG_REMARK).last()).toBeInViewport({ ratio: 1 });
});

test('Tour overview shows the last line of a handheld scan’s result above the list', async ({ partner }) => {
  const guest = (await createSampleTour(partner)).guestsByName['Chloé Dubois'];
  await page.goto(`/tours/${guest.tour_id}`);

  await page.getByRole('searchbox').pressSequentially(`${formatQrPayload(guest)}\n`);

  await expect(page.getByText('by Tiago Melo')).toBeInViewport({ ratio: 1 });
});

test('a toast on Staff account stands in the footer, above Save changes', async ({ partner }) => {
  await openStaffAccount(page, partner.guide);
  await page.getByRole('button', { name: 'Cut off a lost phone' }).tap();

  await confirmDialog(page, 'Sign them out');

  const { y: placeholderY } = await page.getByTestId('toast-placeholder').boundingBox();
  const getToastDistance = async () =>
    Math.abs((await page.getByRole('status').boundingBox()).y - placeholderY);
  await expect.poll(getToastDistance).toBeLessThan(2);
});

test('a toast on an empty date stands under Create a tour', async () => {
  await openTourOverview(page, tour);
  await getButton(page, 'Tour details').click();
  await getButton(page, 'Edit tour').click();
  await page.getByRole('button', { name: 'Delete tour' }).click();

  await confirmDialog(page, 'Delete tour');

  // A trial tap waits for the toast's animation to end.
  await page.getByRole('status').tap({ trial: true });
  const buttonBox = await getButton(page, 'Create a tour').boundingBox();
  expect((await page.getByRole('status').boundingBox()).y).toBeGreaterThan(buttonBox.y + buttonBox.height);
});

test('Close manifest shows the last line of a new guest’s row above its notice', async () => {
  await page.goto(`/tours/${tour.id}/close`);
  await page.getByText('Nobody left to check in').waitFor();

  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, phone: '+447700900412' });

  await expect(page.getByText(guest.booking_ref)).toBeInViewport({ ratio: 1 });
});

test('a guest row keeps a word of 11 letters on one line at 200% text', async () => {
  await api.createGuest(tour, { full_name: 'Albuquerque' });
  await enableFontScaling(page);
  await page.goto(`/tours/${tour.id}`);
  await page.getByText('Albuquerque').waitFor();

  await setFontScale(page, 2);

  await expect(page.getByText('Albuquerque')).toHaveCSS('height', '44px');
});

test('Guest pass shows the whole QR code under its offline notice', async () => {
  const guest = await api.createGuest(tour);
  await page.goto(`/tours/${tour.id}/guests/${guest.id}/pass`);
  await getButton(page, 'Share').waitFor();

  await page.setAirplaneMode(true);

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: /^QR code/ }).locator('svg')).toBeInViewport({ ratio: 1 });
});
