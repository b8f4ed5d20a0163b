import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { getApiUrl } from '../support/server';
import { formatClockTime } from '../support/timeZone';

const CLOCK_ERROR_MS = 2 * 60 * 60 * 1000;

let api, tour, guests, firstPage;

function createGuests(guestCount) {
  const names = Array.from({ length: guestCount }, (_, index) => `Guest ${index}`);
  return Promise.all(names.map((full_name) => api.createGuest(tour, { full_name })));
}

async function listEvents() {
  const { events } = await api.getTourDelta(tour.id);
  return events.sort((left, right) => left.version - right.version);
}

test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  guests = await createGuests(10);
  firstPage = await openApp({ user: partner.guide, apiUrl: getApiUrl(1) });
  await openTourOverview(firstPage, tour);
});

test('a new alert moves no guest row', async ({ partner }) => {
  await firstPage.setAirplaneMode(true);
  await checkInGuest(firstPage, 'Guest 0');
  await partner.secondGuide.api.changeGuestStatus(guests[0], 'checked_in');
  const initialBox = await getButton(firstPage, 'Check in Guest 1').boundingBox();

  await firstPage.setAirplaneMode(false);
  await getButton(firstPage, 'Checked in twice: Guest 0').waitFor();

  expect(await getButton(firstPage, 'Check in Guest 1').boundingBox()).toEqual(initialBox);
});

test.describe('a check-in from a clock 2 h fast, undone on another device', () => {
  test.beforeEach(async ({ partner }) => {
    await firstPage.clock.setSystemTime(Date.now() + CLOCK_ERROR_MS);
    await firstPage.getByText('Guest 0').click();
    await getButton(firstPage, 'Checked-in').click();
    await expect.poll(listEvents).toHaveLength(1);
    const delta = await api.getTourDelta(tour.id);
    const checkedInGuest = delta.guests.find((guest) => guest.status === 'checked_in');
    await partner.secondGuide.api.changeGuestStatus(checkedInGuest, 'booked');
    await firstPage.getByText('By hand · Tiago Melo').waitFor();
  });

  test('is stored with a time before the undo', async () => {
    const [checkIn, undo] = await listEvents();

    expect(Date.parse(checkIn.at)).toBeLessThan(Date.parse(undo.at));
  });

  test('is listed in the history with the times of the server', async ({ partner }) => {
    const [checkIn, undo] = await listEvents();
    const { guests } = await partner.supervisor.api.getTourDelta(tour.id);
    const guest = guests.find(({ id }) => id === checkIn.guest_id);

    await expect(firstPage.getByText(/^\d\d:\d\d$/).filter({ visible: true })).toHaveText([
      formatClockTime(undo.at, partner.time_zone),
      formatClockTime(checkIn.at, partner.time_zone),
      formatClockTime(guest.created_at, partner.time_zone),
    ]);
  });
});

test.describe('two devices on two server processes', () => {
  let secondPage;

  test.beforeEach(async ({ partner, openApp }) => {
    secondPage = await openApp({ user: partner.secondGuide, apiUrl: getApiUrl(0) });
    await openTourOverview(secondPage, tour);
  });

  /** The second device's offline no-show reaches the server before the first device's offline check-in. */
  async function syncConflictingChanges() {
    await firstPage.setAirplaneMode(true);
    await secondPage.setAirplaneMode(true);
    await checkInGuest(firstPage, 'Guest 0');
    await secondPage.getByText('Guest 0').click();
    await getButton(secondPage, 'No-show').click();
    await secondPage.setAirplaneMode(false);
    await expect.poll(listEvents).toMatchObject([{ to_status: 'no_show' }]);
    await firstPage.setAirplaneMode(false);
  }

  test('a check-in on one appears on the other without a refresh', async () => {
    await checkInGuest(firstPage, 'Guest 0');

    await expect(getStatusChip(secondPage, 'Guest 0')).toHaveAccessibleName(/^Checked-in/);
  });

  test('a check-in on one can be undone on the other', async () => {
    await checkInGuest(firstPage, 'Guest 0');

    await getStatusChip(secondPage, 'Guest 0').click();
    await getButton(secondPage, 'Back to booked').click();

    await expect(getButton(firstPage, 'Check in Guest 0')).toBeVisible();
  });

  test('conflicting offline changes converge', async () => {
    await syncConflictingChanges();

    await expect(secondPage.getByText(/^Checked in at/)).toBeVisible();
    await expect(getStatusChip(firstPage, 'Guest 0')).toHaveAccessibleName(/^Checked-in/);
  });

  test('the device whose offline change is overwritten shows a conflict notice', async () => {
    await syncConflictingChanges();

    await expect(secondPage.getByRole('alert')).toContainText('Guest 0 was checked in by Marta Reis');
  });

  test('five check-ins on each, one of them offline, count 10 on every screen', async () => {
    test.slow();
    await secondPage.setAirplaneMode(true);
    for (const index of [0, 2, 4, 6, 8]) await checkInGuest(firstPage, `Guest ${index}`);
    for (const index of [1, 3, 5, 7, 9]) await checkInGuest(secondPage, `Guest ${index}`);

    await secondPage.setAirplaneMode(false);

    for (const page of [firstPage, secondPage]) {
      await expect(page.getByRole('checkbox', { name: 'Checked-in: 10 bookings' })).toBeVisible();
      await getButton(page, 'Back').click();
      await expect(page.getByRole('group', { name: 'Checked-in: 10 bookings' })).toBeVisible();
    }
  });
});
