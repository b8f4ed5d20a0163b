import { getMonthStart, shiftDate } from '../../lib/domain/calendar';
import { formatDate } from '../../lib/text/dates';
import { createBoardingDay } from '../support/boardingDay';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/signIn';

const TOUR_LIST_URL = /\/tours\?date=/;

async function selectUpcomingDate(phone, today, dayOffset) {
  const date = shiftDate(today, dayOffset);
  const monthView = phone.getByRole('dialog');
  if (getMonthStart(date) !== getMonthStart(today)) await getButton(monthView, 'Next month').click();
  await monthView.getByRole('radio', { name: formatDate(date, 'EEEE, d MMMM') }).click();
}

test('tour list, month view and dates without tours', async ({ partner, openPhone }) => {
  await createBoardingDay(partner);
  const phone = await openPhone({ user: partner.supervisor });
  await expect(phone.getByText('Alfama Food Walk')).toBeVisible();
  await captureScreen(phone, 'tour-list');

  await getButton(phone, 'Choose a date').click();
  await expect(getButton(phone, 'Next month')).toBeInViewport();
  await captureScreen(phone, 'tour-list-month');

  await selectUpcomingDate(phone, partner.today, 2);
  await expect(phone.getByText('Next departure:')).toBeVisible();
  await captureScreen(phone, 'tour-list-empty');
});

test('tour list offline', async ({ partner, openPhone }) => {
  await createBoardingDay(partner);
  await partner.supervisor.api.createTour({
    name: 'Fado Night',
    tour_date: shiftDate(partner.today, -1),
    departure_time: '23:50',
  });
  const phone = await openPhone({ user: partner.guide });
  await expect(phone.getByText('Fado Night')).toBeVisible();
  await expect(phone.getByText('Alfama Food Walk')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.reload();
  await expect(getButton(phone, 'Offline')).toBeVisible();
  await captureScreen(phone, 'tour-list-offline');

  await getButton(phone, 'Choose a date').click();
  await selectUpcomingDate(phone, partner.today, 4);
  await expect(phone.getByText('This date isn’t on your phone')).toBeVisible();
  await captureScreen(phone, 'tour-list-uncached');

  await getButton(phone, 'Search this day').click();
  await expect(phone.getByText('Only the tours saved on this phone are searched.')).toBeVisible();
  await captureScreen(phone, 'day-search-offline');
});

test('tour list loading and failed', async ({ partner, openPhone }) => {
  const phone = await openPhone();
  await phone.route(TOUR_LIST_URL, () => {});
  await signIn(phone, partner.guide);
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone, 'tour-list-loading');

  await phone.route(TOUR_LIST_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'database unavailable' } }),
  );
  await phone.reload();
  await expect(phone.getByText('This didn’t load')).toBeVisible();
  await captureScreen(phone, 'tour-list-failed');
});

test('day search', async ({ partner, openPhone }) => {
  await createBoardingDay(partner);
  const phone = await openPhone({ user: partner.guide });
  await getButton(phone, 'Search this day').click();
  await expect(phone.getByText('Which tour are they on?')).toBeVisible();
  await captureScreen(phone, 'day-search');

  await phone.getByRole('searchbox').fill('a');
  await expect(phone.getByText('Ana de la Cruz')).toBeVisible();
  await captureScreen(phone, 'day-search-results');

  await phone.getByRole('searchbox').fill('Kowalski');
  await expect(phone.getByText('No match for “Kowalski”')).toBeVisible();
  await captureScreen(phone, 'day-search-no-results');
});
