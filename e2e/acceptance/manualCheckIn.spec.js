import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

let api, tour, page;

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  await api.createGuest(tour, { full_name: 'José Díaz' });
  await api.createGuest(tour, { full_name: 'Mei Chen' });
  page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
});

async function listEvents() {
  return (await api.getTourDelta(tour.id)).events;
}

test('a double tap on Check in writes one event on the server', async () => {
  await getButton(page, 'Check in José Díaz').dblclick();

  await expect
    .poll(listEvents)
    .toMatchObject([{ to_status: 'checked_in', method: 'manual', actor_name: 'Marta Reis' }]);
});

test('acceptance check 6: a rejection is saved only with a reason', async () => {
  await page.getByText('José Díaz').click();
  await getButton(page, 'Rejected').click();

  await getButton(page, 'Reject guest').click();
  await expect(page.getByText('Choose a reason, or type at least 3 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Voucher already used');
  await getButton(page, 'Reject guest').click();

  await expect
    .poll(listEvents)
    .toMatchObject([{ to_status: 'rejected', reject_reason: 'Voucher already used' }]);
});

test('the status sheet grows to show the whole reject form', async () => {
  const { guests } = await api.getTourDelta(tour.id);
  await api.changeGuestStatus(guests[0], 'checked_in');
  await getStatusChip(page, guests[0].full_name).click();

  await getButton(page, 'Rejected').click();

  await expect(getButton(page, 'Reject guest')).toBeInViewport({ ratio: 0.99 });
});

test('the next name replaces the search text after a check-in', async () => {
  await page.getByRole('searchbox').fill('diaz');
  await checkInGuest(page, 'José Díaz');
  await expect(page.getByRole('searchbox')).toHaveJSProperty('selectionStart', 0);

  await page.keyboard.type('chen');

  await expect(page.getByRole('searchbox')).toHaveValue('chen');
});

test('a row keeps its position after a check-in in booked-first order', async () => {
  await getButton(page, 'Filter and sort').click();
  await page.getByRole('radio', { name: 'Booked first' }).click();
  await getButton(page, 'Show 2 bookings').click();
  const { y: initialY } = await getButton(page, 'Check in José Díaz').boundingBox();
  await page.setAirplaneMode(true);

  await checkInGuest(page, 'José Díaz');

  expect(await getStatusChip(page, 'José Díaz').boundingBox()).toMatchObject({ y: initialY });
});

test('two search results fit above the keyboard of a small screen', async () => {
  const keyboardTop = 407;
  await page.setViewportSize({ width: 375, height: 667 });

  await page.getByRole('searchbox').click();
  await getButton(page, 'Close search').waitFor();

  const { y, height } = await getButton(page, 'Check in Mei Chen').boundingBox();
  expect(y + height).toBeLessThan(keyboardTop);
});
