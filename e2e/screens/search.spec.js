import { shiftDate } from '../../lib/domain/calendar';
import { reloadWithUsCalendar } from '../support/calendarSettings';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { captureScreen } from '../support/screenshots';

async function createTourWithGuests({ api }, tourFields, names) {
  const tour = await api.createTour({ meeting_point: 'Cais do Sodré', ...tourFields });
  for (const full_name of names) await api.createGuest(tour, { full_name, party_size: 2 });
  return tour;
}

async function captureSearch(page, { searchText, expectedText, stateName }) {
  await page.getByRole('searchbox').fill(searchText);
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, stateName);
}

test('day search', async ({ partner, openApp }) => {
  const { supervisor, today } = partner;
  await createTourWithGuests(supervisor, { name: 'Sintra & Cabo da Roca' }, ['Mia Moss', 'Tom Mossman']);
  await createTourWithGuests(supervisor, { name: 'Alfama Food Walk', departure_time: '14:15' }, [
    'Eva Moss',
    'Alfonso Rossi',
  ]);
  await createTourWithGuests(
    supervisor,
    { name: 'Lisbon by Night', tour_date: shiftDate(today, -1), departure_time: '23:50' },
    ['Ray Moss'],
  );
  const cruise = await createTourWithGuests(
    supervisor,
    { name: 'Tagus Sunrise Cruise', departure_time: '06:30' },
    ['Ida Mossberg'],
  );
  await supervisor.api.closeTour(cruise.id);
  const page = await openApp({ user: partner.guide, path: '/tours/search' });
  await expect(page.getByText('Which tour are they on?')).toBeVisible();
  await captureScreen(page, 'day-search');

  await captureSearch(page, {
    searchText: 'moss',
    expectedText: 'Ray Moss',
    stateName: 'day-search-results',
  });
  await captureSearch(page, { searchText: 'alf', expectedText: 'Alfonso', stateName: 'day-search-tours' });
  await captureSearch(page, {
    searchText: 'Kowalski',
    expectedText: 'No match',
    stateName: 'day-search-no-results',
  });

  await page.getByRole('searchbox').fill('ross');
  await getButton(page, 'Check in Mia Moss').click();
  await captureScreen(page, 'day-search-similar');
});

test('tour search without an exact match', async ({ partner, openApp }) => {
  const { supervisor } = partner;
  const tour = await createTourWithGuests(supervisor, { name: 'Sintra & Cabo da Roca' }, [
    'Erik Nilson',
    'Katharine Nielsen',
    'Mei Chen',
  ]);
  await createTourWithGuests(supervisor, { name: 'Alfama Food Walk', departure_time: '14:15' }, [
    'Catherine Nielson',
  ]);
  const page = await openApp({ user: partner.guide, path: `/tours/${tour.id}` });

  await captureSearch(page, {
    searchText: 'catherine nielson',
    expectedText: 'On another tour',
    stateName: 'tour-search-other-tours',
  });
  await captureSearch(page, {
    searchText: 'nielsen',
    expectedText: 'Similar names',
    stateName: 'tour-search-similar',
  });
});

test('day search with long names and 12-hour times', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: LONG_TOUR_NAME, departure_time: '12:45' });
  await api.changeGuestStatus(await api.createGuest(tour, { full_name: LONG_GUEST_NAME }), 'checked_in');
  await api.closeTour(tour.id);
  await createTourWithGuests(partner.supervisor, { name: LONG_TOUR_NAME }, ['Мария Петрова']);
  const page = await openApp({ user: partner.guide, path: '/tours/search' });
  await page.getByRole('searchbox').waitFor();
  await reloadWithUsCalendar(page);

  await captureSearch(page, {
    searchText: 'mari',
    expectedText: 'Мария',
    stateName: 'day-search-long-names',
  });
});
