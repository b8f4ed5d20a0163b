import { getMonthStart, shiftDate } from '../../lib/domain/calendar';
import { formatDate } from '../../lib/text/dates';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { createSampleSchedule } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/signIn';

const TOUR_LIST_URL = /\/tours\?date=/;

async function selectUpcomingDate(page, today, dayOffset) {
  const date = shiftDate(today, dayOffset);
  const monthView = page.getByRole('dialog');
  if (getMonthStart(date) !== getMonthStart(today)) await getButton(monthView, 'Next month').click();
  await monthView.getByRole('radio', { name: formatDate(date, 'EEEE, d MMMM') }).click();
}

test('tour list, month view and dates without tours', async ({ partner, openApp }) => {
  await createSampleSchedule(partner);
  const page = await openApp({ user: partner.supervisor });
  await expect(page.getByText('Alfama Food Walk')).toBeVisible();
  await captureScreen(page, 'tour-list');

  await getButton(page, 'Choose a date').click();
  await expect(getButton(page, 'Next month')).toBeInViewport();
  await captureScreen(page, 'tour-list-month');

  await selectUpcomingDate(page, partner.today, 2);
  await expect(page.getByText('Next departure:')).toBeVisible();
  await captureScreen(page, 'tour-list-empty');
});

test('tour list offline', async ({ partner, openApp }) => {
  await createSampleSchedule(partner);
  await partner.supervisor.api.createTour({
    name: 'Fado Night',
    tour_date: shiftDate(partner.today, -1),
    departure_time: '23:50',
  });
  const page = await openApp({ user: partner.guide });
  await expect(page.getByText('Fado Night')).toBeVisible();
  await expect(page.getByText('Alfama Food Walk')).toBeVisible();
  await page.setAirplaneMode(true);
  await page.reload();
  await expect(getButton(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'tour-list-offline');

  await getButton(page, 'Choose a date').click();
  await selectUpcomingDate(page, partner.today, 4);
  await expect(page.getByText('This date isn’t on your phone')).toBeVisible();
  await captureScreen(page, 'tour-list-uncached');

  await getButton(page, 'Search this day').click();
  await expect(page.getByText('Only the tours saved on this phone are searched.')).toBeVisible();
  await captureScreen(page, 'day-search-offline');
});

test('tour list loading and failed', async ({ partner, openApp }) => {
  const page = await openApp();
  await page.route(TOUR_LIST_URL, () => {});
  await signIn(page, partner.guide);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'tour-list-loading');

  await page.route(TOUR_LIST_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'database unavailable' } }),
  );
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreen(page, 'tour-list-failed');
});

test('day search', async ({ partner, openApp }) => {
  await createSampleSchedule(partner);
  const page = await openApp({ user: partner.guide });
  await getButton(page, 'Search this day').click();
  await expect(page.getByText('Which tour are they on?')).toBeVisible();
  await captureScreen(page, 'day-search');

  await page.getByRole('searchbox').fill('a');
  await expect(page.getByText('Ana de la Cruz')).toBeVisible();
  await captureScreen(page, 'day-search-results');

  await page.getByRole('searchbox').fill('Kowalski');
  await expect(page.getByText('No match for “Kowalski”')).toBeVisible();
  await captureScreen(page, 'day-search-no-results');
});
