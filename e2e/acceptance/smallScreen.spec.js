import { confirmDialog, openStaffAccount } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_REMARK } from '../support/longNames';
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

test('a toast on Staff account stands in the footer, above Save changes', async ({ partner }) => {
  await openStaffAccount(page, partner.guide);
  await page.getByRole('button', { name: 'Cut off a lost phone' }).tap();

  await confirmDialog(page, 'Sign them out');

  const { y: placeholderY } = await page.getByTestId('toast-placeholder').boundingBox();
  const getToastDistance = async () =>
    Math.abs((await page.getByRole('status').boundingBox()).y - placeholderY);
  await expect.poll(getToastDistance).toBeLessThan(2);
});

test('Close manifest shows the last line of a new guest’s row above its notice', async () => {
  await page.goto(`/tours/${tour.id}/close`);
  await page.getByText('Nobody left to check in').waitFor();

  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, phone: '+447700900412' });

  await expect(page.getByText(guest.booking_ref)).toBeInViewport({ ratio: 1 });
});
