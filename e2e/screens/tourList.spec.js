import { getMonthStart, shiftDate } from '../../lib/domain/calendar';
import { formatDate } from '../../lib/text/dates';
import { reloadWithUsCalendar } from '../support/calendarSettings';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_TOUR_NAME } from '../support/longNames';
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

  await page.getByRole('searchbox').fill('Kowalski');
  await expect(page.getByText('No match')).toBeVisible();
  await captureScreen(page, 'day-search-offline-no-results');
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

test('tour list of a busy later date', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  for (const [departure_time, name] of [
    ['06:30', 'Tagus Sunrise Cruise'],
    ['08:15', 'Belém by Bike'],
    ['09:00', 'Sintra & Cabo da Roca'],
    ['09:30', 'Old Town (English)'],
    ['11:15', 'Old Town (Spanish)'],
    ['14:15', 'Alfama Food Walk'],
  ]) {
    const tour = await api.createTour({ name, departure_time, tour_date: shiftDate(partner.today, 1) });
    await api.createGuest(tour, { party_size: 12 });
  }
  const page = await openApp({ user: partner.supervisor });
  await page.getByRole('button', { name: /^Go to/ }).click();
  await expect(page.getByText('72 people booked')).toBeVisible();
  await captureScreen(page, 'tour-list-later-date');
});

test('tour list with warnings, long names and 12-hour times', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const cruise = await api.createTour({ name: 'Tagus Sunrise Cruise', departure_time: '00:30' });
  const guest = await api.createGuest(cruise);
  await api.closeTour(cruise.id);
  await partner.secondGuide.api.changeGuestStatus(guest, 'checked_in');
  await api.createTour({ name: LONG_TOUR_NAME, departure_time: '07:45' });
  await api.createTour({ name: LONG_TOUR_NAME, departure_time: '12:45', meeting_point: LONG_TOUR_NAME });
  const page = await openApp({ user: partner.supervisor });
  await expect(page.getByText('1 change synced after the close')).toBeVisible();
  await page.setAirplaneMode(true);
  await reloadWithUsCalendar(page);
  await expect(page.getByText('12:45 PM')).toBeVisible();
  await captureScreen(page, 'tour-list-long-names');

  await page.goto(`/tours/new?sourceTourId=${cruise.id}`);
  await expect(page.getByLabel('Departure time')).toHaveValue(/12:30\sAM/);
  await captureScreen(page, 'tour-editor-12-hour');
});
