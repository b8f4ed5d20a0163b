import { shiftDate } from '../../lib/domain/calendar';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

async function createTours(partner, departureTimes) {
  for (const departure_time of departureTimes) {
    await partner.supervisor.api.createTour({ name: `Ferry at ${departure_time}`, departure_time });
  }
}

test('a swipe on the week strip selects the same weekday of the next week', async ({ partner, openApp }) => {
  await partner.supervisor.api.createTour({ name: 'Douro Valley', tour_date: shiftDate(partner.today, 7) });
  const page = await openApp({ user: partner.guide });
  const { y, height } = await page.getByRole('radiogroup', { name: 'Week' }).boundingBox();

  await page.mouse.move(330, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Douro Valley')).toBeVisible();
});

test('a later date shows five whole tours under New tour', async ({ partner, openApp }) => {
  const tour_date = shiftDate(partner.today, 1);
  for (const departure_time of ['08:00', '09:00', '10:00', '11:00', '12:00']) {
    await partner.supervisor.api.createTour({
      name: `Ferry at ${departure_time}`,
      tour_date,
      departure_time,
    });
  }
  const page = await openApp({ user: partner.supervisor });

  await page.getByRole('button', { name: /^Go to/ }).click();

  await expect(page.getByRole('button', { name: 'Ferry at 12:00' })).toBeInViewport({ ratio: 1 });
  const buttonBox = await getButton(page, 'New tour').boundingBox();
  const firstRowBox = await page.getByRole('button', { name: 'Ferry at 08:00' }).boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThan(firstRowBox.y);
});

test('the list opens at the next departure', async ({ partner, openApp }) => {
  await createTours(partner, ['03:00', '04:00', '05:00', '06:00', '07:00', '12:00']);

  const page = await openApp({ user: partner.guide });

  await expect(page.getByRole('button', { name: 'Ferry at 12:00' })).toBeInViewport({ ratio: 1 });
});

test('the list opens at an open tour of yesterday after a restart', async ({ partner, openApp }) => {
  await createTours(partner, ['05:00', '06:00', '07:00', '12:00']);
  await partner.supervisor.api.createTour({ name: 'Fado Night', tour_date: shiftDate(partner.today, -1) });
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, { name: 'Fado Night' });

  await page.goto('/');
  await page.getByText('Ferry at 12:00').waitFor();

  await expect(page.getByText('Fado Night')).toBeInViewport();
});

test('going back keeps the scroll position', async ({ partner, openApp }) => {
  await createTours(partner, [
    '03:00',
    '04:00',
    '05:00',
    '06:00',
    '07:00',
    '12:00',
    '13:00',
    '14:00',
    '15:00',
  ]);
  const page = await openApp({ user: partner.guide });
  await expect(page.getByText('Ferry at 12:00')).toBeInViewport();
  await openTourOverview(page, { name: 'Ferry at 15:00' });

  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: 'Ferry at 15:00' })).toBeInViewport();
});
