import { formatQrPayload } from '../../lib/domain/qrPayload';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_REMARK } from '../support/longNames';
import {
  BANNER_COLORS,
  openScanner,
  scanCode,
  scanPass,
  waitForDecodedFrames,
} from '../support/scannerActions';
import { formatClockTime } from '../support/timeZone';

let api, tour, guest;

test.beforeEach(async ({ partner }) => {
  api = partner.supervisor.api;
  tour = await api.createTour();
  guest = await api.createGuest(tour, { full_name: 'Søren Lindqvist', party_size: 2 });
});

async function createOtherTourGuest() {
  return api.createGuest(await api.createTour({ name: 'Alfama Food Walk', departure_time: '14:15' }));
}

test('acceptance check 3: a guide scans a guest in', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  const banner = await scanPass(page, guest);

  expect(banner).toEqual({
    color: BANNER_COLORS.green,
    title: 'Søren Lindqvist',
    detail: 'Checked in · Party of 2',
  });
  await expect(page.getByText('2 of 2 people · 100%').filter({ visible: true })).toBeVisible();
  await expect.poll(() => api.getTourDelta(tour.id)).toMatchObject({ guests: [{ status: 'checked_in' }] });
});

test('acceptance check 4: a duplicate scan is amber and changes no count', async ({ partner, openApp }) => {
  await partner.secondGuide.api.changeGuestStatus(guest, 'checked_in', { kind: 'scan' });
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  const banner = await scanPass(page, guest);

  expect(banner).toEqual({
    color: BANNER_COLORS.amber,
    title: expect.stringMatching(/^Already checked in at \d\d:\d\d$/),
    detail: 'Søren Lindqvist · by Tiago Melo',
  });
  await expect(page.getByText('2 of 2 people · 100%').filter({ visible: true })).toBeVisible();
  expect((await api.getTourDelta(tour.id)).events).toHaveLength(1);
});

test('acceptance check 5: a code from another tour is red and changes nothing', async ({
  partner,
  openApp,
}) => {
  const otherGuest = await createOtherTourGuest();
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  const banner = await scanPass(page, otherGuest);

  expect(banner).toEqual({
    color: BANNER_COLORS.red,
    title: 'Not on this tour',
    detail: 'José Díaz · This pass is for Today 14:15 · Alfama Food Walk',
  });
  expect((await api.getTourDelta(tour.id)).events).toEqual([]);
  expect((await api.getTourDelta(otherGuest.tour_id)).events).toEqual([]);
});

test('acceptance check 9: two offline scans reach the server after a reconnect', async ({
  partner,
  openApp,
}) => {
  const secondGuest = await api.createGuest(tour);
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);
  await page.setAirplaneMode(true);
  await scanPass(page, guest);
  await scanPass(page, secondGuest);
  const pendingCounter = page.getByRole('button', { name: /to sync/ });
  await expect(pendingCounter).toContainText('2 to sync');

  await page.setAirplaneMode(false);

  await expect(pendingCounter).toBeHidden();
  expect((await api.getTourDelta(tour.id)).events).toMatchObject([
    { guest_id: guest.id, method: 'scan' },
    { guest_id: secondGuest.id, method: 'scan' },
  ]);
});

test('acceptance check 10: a denied camera is explained, with Settings and Manual check-in', async ({
  partner,
  openApp,
}) => {
  const page = await openApp({ user: partner.guide, cameraStatus: 'denied' });

  await openScanner(page, tour);

  await expect(page.getByText('Tour Check uses the camera to read guests’ QR codes.')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Manual check-in')).toBeVisible();
});

test('Manual check-in opens Tour overview with the search focused', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  await getButton(page, 'Manual check-in').click();

  await expect(page.getByRole('searchbox', { name: 'Search guests' })).toBeFocused();
});

test('scanning resumes with no tap after each refused code', async ({ partner, openApp }) => {
  const otherGuest = await createOtherTourGuest();
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  const banners = [
    await scanCode(page, 'hello'),
    await scanPass(page, otherGuest),
    await scanPass(page, guest),
  ];

  expect(banners).toMatchObject([
    { title: 'Unrecognized code' },
    { title: 'Not on this tour' },
    { color: BANNER_COLORS.green },
  ]);
});

test('a duplicate scan gives the time in the zone of the partner, not of the device', async ({
  partner,
  openApp,
}) => {
  const { event } = await partner.secondGuide.api.changeGuestStatus(guest, 'checked_in');
  // The partner's offset is a whole number of hours, so it always differs from this one.
  const page = await openApp({ user: partner.guide, timezoneId: 'Asia/Kolkata' });
  await openScanner(page, tour);

  const banner = await scanPass(page, guest);

  expect(banner.title).toBe(`Already checked in at ${formatClockTime(event.at, partner.time_zone)}`);
});

test('a pass behind the buttons is checked in only once it is at the frame', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  await page.showCodes([{ payload: formatQrPayload(guest), center: { x: 240, y: 850 } }]);
  await waitForDecodedFrames(page, { codeCount: 1, frameCount: 3 });

  await expect(page.getByText('Hold a guest’s QR code in the frame')).toBeVisible();
  expect(await scanPass(page, guest)).toMatchObject({ color: BANNER_COLORS.green });
});

test('a valid pass beside a pass for another tour stays the last result', async ({ partner, openApp }) => {
  const codes = [
    { payload: formatQrPayload(await createOtherTourGuest()), center: { x: 155, y: 428 }, scale: 4 },
    { payload: formatQrPayload(guest), center: { x: 325, y: 428 }, scale: 4 },
  ];
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  await page.showCodes(codes);
  await waitForDecodedFrames(page, { codeCount: 2, frameCount: 8 });

  await expect(page.getByRole('button', { name: /^Last scan: Søren Lindqvist\. Checked in/ })).toBeVisible();
});

test('the longest result covers neither the frame nor the buttons at 320 × 640', async ({
  partner,
  openApp,
}) => {
  const longGuest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, remark: LONG_REMARK });
  const page = await openApp({ user: partner.guide });
  await page.setViewportSize({ width: 320, height: 640 });
  await openScanner(page, tour);

  await scanPass(page, longGuest);

  const frameBox = await page.getByTestId('scan-frame').boundingBox();
  const resultBox = await page.getByRole('button', { name: /^Last scan/ }).boundingBox();
  expect(resultBox.y).toBeGreaterThan(frameBox.y + frameBox.height);
  await expect(getButton(page, 'Manual check-in')).toBeInViewport({ ratio: 1 });
});

test('a keyboard-mode scanner checks in from the search field', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  const searchField = page.getByRole('searchbox', { name: 'Search guests' });

  await searchField.pressSequentially(`${formatQrPayload(guest)}\n`);

  await expect(page.getByRole('alert')).toContainText('Checked in · Party of 2');
  await expect(searchField).toHaveValue('');
  await expect(searchField).toBeFocused();
  await expect.poll(() => api.getTourDelta(tour.id)).toMatchObject({ events: [{ method: 'scan' }] });
});
