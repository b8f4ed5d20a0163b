import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { BANNER_COLORS, openScanner, scanCode, scanPass } from '../support/scannerActions';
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
    detail: 'This pass is for Today 14:15 · Alfama Food Walk',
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
