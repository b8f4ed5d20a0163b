import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_REMARK } from '../support/longNames';
import { openScanner, scanPass } from '../support/scannerActions';

const SMALL_VIEWPORT = { width: 320, height: 640 };

let api, tour, page;

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  page = await openApp({ user: partner.guide, viewport: SMALL_VIEWPORT });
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

test('Close manifest shows the last line of a new guest’s row above its notice', async () => {
  await page.goto(`/tours/${tour.id}/close`);
  await page.getByText('Nobody left to check in').waitFor();

  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, phone: '+447700900412' });

  await expect(page.getByText(guest.booking_ref)).toBeInViewport({ ratio: 1 });
});
