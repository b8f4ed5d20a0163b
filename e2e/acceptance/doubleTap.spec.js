import { checkInGuest, getButton, getStatusChip } from '../support/checkInActions';
import { getTapPoint, sendDoubleTap, sendDoubleTapAcrossRemoval, tapPoints } from '../support/doubleTap';
import { expect, test } from '../support/fixtures';
import { createNumberedTour } from '../support/numberedTour';

let api, tour, guests, page;

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  ({ tour, guests } = await createNumberedTour(api, 6));
  page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}` });
});

async function listEventStatuses() {
  return (await api.getTourDelta(tour.id)).events.map((event) => event.to_status);
}

test('a double tap on the lowest Check in button checks in once', async () => {
  await sendDoubleTap(getButton(page, 'Check in Guest 05'));

  await expect.poll(listEventStatuses).toEqual(['checked_in']);
  await expect(getStatusChip(page, 'Guest 05')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on Reject guest leaves the guest rejected', async () => {
  await page.getByText('Guest 01').tap();
  await getButton(page, 'Rejected').tap();
  await expect(getButton(page, 'Reject guest')).toBeInViewport();
  await page.getByRole('radio', { name: 'No valid ID' }).tap();

  await sendDoubleTapAcrossRemoval(getButton(page, 'Reject guest'));

  await expect.poll(listEventStatuses).toEqual(['rejected']);
  await expect(getButton(page, 'Back to booked')).toBeEnabled();
});

test('a double tap in the status sheet does not open the scanner under it', async () => {
  await api.changeGuestStatus(guests[0], 'no_show');
  await getStatusChip(page, 'Guest 01').tap();

  await sendDoubleTapAcrossRemoval(getButton(page, 'Back to booked'));

  await expect.poll(listEventStatuses).toEqual(['no_show', 'booked']);
  await expect(page).toHaveURL(`/tours/${tour.id}`);
});

test('a double tap on a sheet’s backdrop does not press the button under it', async () => {
  const checkInPoint = await getTapPoint(getButton(page, 'Check in Guest 01'));
  await getButton(page, '1 person. Options for Guest 01').tap();
  await expect(getButton(page, 'Rejected')).toBeInViewport();

  await tapPoints(page, [checkInPoint, checkInPoint]);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Check in Guest 01')).toBeVisible();
});

test('a double tap on Dismiss dismisses one alert', async ({ partner }) => {
  await getButton(page, 'Check in Guest 01').waitFor();
  await page.setAirplaneMode(true);
  for (const guest of guests.slice(0, 2)) {
    await checkInGuest(page, guest.full_name);
    await partner.secondGuide.api.changeGuestStatus(guest, 'checked_in');
  }
  await getButton(page, 'Offline · 2 to sync').tap();
  await page.setAirplaneMode(false);
  await expect(getButton(page, 'Dismiss')).toHaveCount(2);

  await sendDoubleTap(getButton(page, 'Dismiss').first());

  await expect(getButton(page, 'Dismiss')).toHaveCount(1);
});

test('a double tap on Save does not share the new pass', async () => {
  await getButton(page, 'Add guest').tap();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Mei Chen');
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));

  await sendDoubleTapAcrossRemoval(getButton(page, 'Save and show QR code'));

  await expect(getButton(page, 'Share image')).toBeEnabled();
  await getButton(page, 'Close').tap();
  await page.getByText('All 7 bookings').waitFor();
  expect(downloads).toEqual([]);
});

test('a double tap on the search field does not press what the collapse puts in its place', async () => {
  await sendDoubleTap(page.getByRole('searchbox'));

  await expect(getButton(page, 'Close search')).toBeVisible();
  await expect(page).toHaveURL(`/tours/${tour.id}`);
});

test('a double tap on a switch toggles it once', async () => {
  await page.goto('/settings');
  const soundSwitch = page.getByRole('switch', { name: 'Scan sounds' });
  const { x, y, width, height } = await soundSwitch.locator('input').boundingBox();
  const point = [x + width / 2, y + height / 2];

  await tapPoints(page, [point, point]);

  await expect(soundSwitch).not.toBeChecked();
});

test('fast taps on adjacent rows check each guest in', async () => {
  const points = [
    await getTapPoint(getButton(page, 'Check in Guest 04')),
    await getTapPoint(getButton(page, 'Check in Guest 05')),
  ];

  await tapPoints(page, points);

  await expect.poll(listEventStatuses).toEqual(['checked_in', 'checked_in']);
});

test('a stepper counts both taps of a double tap', async () => {
  await getButton(page, 'Add guest').tap();

  await sendDoubleTap(getButton(page, 'One person more'));

  await expect(page.getByRole('textbox', { name: 'Party size' })).toHaveValue('3');
});
