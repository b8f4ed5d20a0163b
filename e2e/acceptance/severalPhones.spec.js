import { formatTime } from '../../lib/text/dates';
import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

const CLOCK_ERROR_MS = 2 * 60 * 60 * 1000;

let api, tour, firstPhone, secondPhone;

test.describe('two phones on two server processes', () => {
  test.slow();

  test.beforeEach(async ({ partner, openPhone }) => {
    ({ api } = partner.supervisor);
    tour = await api.createTour();
    for (let index = 0; index < 10; index += 1) await api.createGuest(tour, { full_name: `Guest ${index}` });
    firstPhone = await openPhone({ user: partner.guide, serverIndex: 0 });
    secondPhone = await openPhone({ user: partner.secondGuide, serverIndex: 1 });
    await openTourOverview(firstPhone, tour);
    await openTourOverview(secondPhone, tour);
  });

  test('a check-in on one appears on the other without a refresh', async () => {
    await checkInGuest(firstPhone, 'Guest 0');

    await expect(getStatusChip(secondPhone, 'Guest 0')).toHaveAccessibleName(/^Checked-in/);
  });

  test('conflicting offline changes converge, and the loser is told', async () => {
    await firstPhone.setAirplaneMode(true);
    await secondPhone.setAirplaneMode(true);
    await checkInGuest(firstPhone, 'Guest 0');
    await secondPhone.getByText('Guest 0').click();
    await getButton(secondPhone, 'No-show').click();

    await secondPhone.setAirplaneMode(false);
    await expect.poll(() => api.getTourDelta(tour.id)).toMatchObject({ events: [{ to_status: 'no_show' }] });
    await firstPhone.setAirplaneMode(false);

    await expect(secondPhone.getByRole('alert')).toContainText('Guest 0 was checked in by Marta Reis');
    await expect(secondPhone.getByText(/^Checked in at/)).toBeVisible();
    await expect(getStatusChip(firstPhone, 'Guest 0')).toHaveAccessibleName(/^Checked-in/);
  });

  test('an alert that arrives moves no guest row', async () => {
    await firstPhone.setAirplaneMode(true);
    await checkInGuest(firstPhone, 'Guest 0');
    await checkInGuest(secondPhone, 'Guest 0');
    await expect
      .poll(() => api.getTourDelta(tour.id))
      .toMatchObject({ events: [{ actor_name: 'Tiago Melo' }] });
    const initialBox = await getButton(firstPhone, 'Check in Guest 1').boundingBox();

    await firstPhone.setAirplaneMode(false);
    await getButton(firstPhone, 'Checked in twice: Guest 0').waitFor();

    expect(await getButton(firstPhone, 'Check in Guest 1').boundingBox()).toEqual(initialBox);
  });

  test('five check-ins on each, one of them offline, count 10 on every screen', async () => {
    await secondPhone.setAirplaneMode(true);
    for (const index of [0, 2, 4, 6, 8]) await checkInGuest(firstPhone, `Guest ${index}`);
    for (const index of [1, 3, 5, 7, 9]) await checkInGuest(secondPhone, `Guest ${index}`);

    await secondPhone.setAirplaneMode(false);

    for (const phone of [firstPhone, secondPhone]) {
      await expect(phone.getByRole('checkbox', { name: 'Checked-in: 10 bookings' })).toBeVisible();
      await getButton(phone, 'Back').click();
      await expect(phone.getByText('10 checked-in')).toBeVisible();
    }
  });

  test('the history has the right times after a check-in from a clock 2 h fast is undone', async ({
    partner,
  }) => {
    await firstPhone.clock.setSystemTime(Date.now() + CLOCK_ERROR_MS);
    await firstPhone.getByText('Guest 0').click();
    await getButton(firstPhone, 'Checked-in').click();

    await getStatusChip(secondPhone, 'Guest 0').click();
    await getButton(secondPhone, 'Back to booked').click();
    await firstPhone.getByText('By hand · Tiago Melo').waitFor();

    const { events } = await api.getTourDelta(tour.id);
    const [checkIn, undo] = events.sort((left, right) => left.version - right.version);
    expect(Date.parse(checkIn.at)).toBeLessThan(Date.parse(undo.at));
    await expect(firstPhone.getByText(/^\d\d:\d\d$/).filter({ visible: true })).toHaveText([
      formatTime(undo.at, partner.time_zone),
      formatTime(checkIn.at, partner.time_zone),
    ]);
  });
});
