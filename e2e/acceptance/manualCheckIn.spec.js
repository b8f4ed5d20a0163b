import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

let api, tour, phone;

test.beforeEach(async ({ partner, openPhone }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  await api.createGuest(tour, { full_name: 'José Díaz' });
  await api.createGuest(tour, { full_name: 'Mei Chen' });
  phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
});

async function listEvents() {
  return (await api.getTourDelta(tour.id)).events;
}

test('a double tap on Check in writes one event on the server', async () => {
  await getButton(phone, 'Check in José Díaz').dblclick();

  await expect
    .poll(listEvents)
    .toMatchObject([{ to_status: 'checked_in', method: 'manual', actor_name: 'Marta Reis' }]);
});

test('acceptance check 6: a rejection is saved only with a reason', async () => {
  await phone.getByText('José Díaz').click();
  await getButton(phone, 'Rejected').click();

  await getButton(phone, 'Reject guest').click();
  await expect(phone.getByText('Choose a reason, or type at least 3 characters.')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Reason' }).fill('Voucher already used');
  await getButton(phone, 'Reject guest').click();

  await expect
    .poll(listEvents)
    .toMatchObject([{ to_status: 'rejected', reject_reason: 'Voucher already used' }]);
});

test('the status sheet grows to show the whole reject form', async () => {
  const { guests } = await api.getTourDelta(tour.id);
  await api.changeGuestStatus(guests[0], 'checked_in');
  await getStatusChip(phone, guests[0].full_name).click();

  await getButton(phone, 'Rejected').click();

  await expect(getButton(phone, 'Reject guest')).toBeInViewport({ ratio: 0.99 });
});

test('the next name replaces the search text after a check-in', async () => {
  await phone.getByRole('searchbox').fill('diaz');
  await checkInGuest(phone, 'José Díaz');
  await expect(phone.getByRole('searchbox')).toHaveJSProperty('selectionStart', 0);

  await phone.keyboard.type('chen');

  await expect(phone.getByRole('searchbox')).toHaveValue('chen');
});

test('a row keeps its position after a check-in in booked-first order', async () => {
  await getButton(phone, 'Filter and sort').click();
  await phone.getByRole('radio', { name: 'Booked first' }).click();
  await getButton(phone, 'Show 2 bookings').click();
  const { y: initialY } = await getButton(phone, 'Check in José Díaz').boundingBox();
  await phone.setAirplaneMode(true);

  await checkInGuest(phone, 'José Díaz');

  expect(await getStatusChip(phone, 'José Díaz').boundingBox()).toMatchObject({ y: initialY });
});

test('two search results fit above the keyboard of a small phone', async () => {
  const keyboardTop = 407;
  await phone.setViewportSize({ width: 375, height: 667 });

  await phone.getByRole('searchbox').click();
  await getButton(phone, 'Close search').waitFor();

  const { y, height } = await getButton(phone, 'Check in Mei Chen').boundingBox();
  expect(y + height).toBeLessThan(keyboardTop);
});
