import { TODAY } from '../../tests/support/builders';
import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';
import { selectToursOnDate } from '../domain/tourList';

const DELTA_ROUTE = 'GET /tours/{tour_id}/guests';
const LATER_DATE = '2027-01-20';

let server;
let device;
let tour;
let session;

beforeEach(async () => {
  ({ server, device, tour } = await arrangeCachedTour());
  ({ session } = device);
});

function listTourNames(date) {
  return selectToursOnDate(session.stores.tourStore.getState(), date).map(({ name }) => name);
}

function hasRecord({ id }) {
  return session.stores.tourStore.getState().recordsByTourId.has(id);
}

function editTour(method, { id }, changes) {
  server.sendRequestAs(server.supervisor, method, `/tours/${id}`, changes);
}

describe('prefetchTours', () => {
  it.each([
    ['2027-01-06', false],
    ['2027-01-07', true],
    ['2027-01-08', true],
    ['2027-01-09', true],
    ['2027-01-10', false],
  ])('caches the guests of an open tour on %s: %s', async (tour_date, isCached) => {
    const newTour = server.addTour({ tour_date });

    await session.sync.syncAll();

    expect(hasRecord(newTour)).toBe(isCached);
  });

  it('skips a closed tour of yesterday', async () => {
    const closedTour = server.addTour({ tour_date: '2027-01-07' });
    server.closeTour(closedTour);

    await session.sync.syncAll();

    expect(hasRecord(closedTour)).toBe(false);
  });

  it('takes today from the partner’s time zone', async () => {
    server.partner.time_zone = 'Pacific/Honolulu';
    await session.account.refreshAccount();
    const previousDayTour = server.addTour({ tour_date: '2027-01-06' });

    await session.sync.syncAll();

    expect(hasRecord(previousDayTour)).toBe(true);
  });
});

describe('refreshDate', () => {
  it('requests no second delta for an unchanged tour', async () => {
    await session.sync.refreshDate(TODAY);

    expect(server.listRequests(DELTA_ROUTE)).toHaveLength(1);
  });

  it('requests the rows above the cursor of a changed tour', async () => {
    server.addGuest(tour);

    await session.sync.refreshDate(TODAY);

    expect(server.listRequests(DELTA_ROUTE).at(-1).query).toEqual({ since_version: 5, is_opened: false });
  });

  it('removes a cached tour that was deleted', async () => {
    editTour('DELETE', tour);

    await session.sync.refreshDate(TODAY);

    expect(listTourNames(TODAY)).toEqual([]);
  });

  it('moves a cached tour to its new date', async () => {
    editTour('PATCH', tour, { tour_date: LATER_DATE });

    await session.sync.refreshDate(TODAY);

    expect([TODAY, LATER_DATE].map(listTourNames)).toEqual([[], ['Sintra Palaces']]);
  });

  it('keeps the cached list when the request fails', async () => {
    server.setReachable(false);

    await expect(session.sync.refreshDate(TODAY)).rejects.toMatchObject({ code: 'network_unavailable' });
    expect(listTourNames(TODAY)).toEqual(['Sintra Palaces']);
  });
});

describe('with a slow list response', () => {
  let laterTour;

  beforeEach(async () => {
    laterTour = server.addTour({ name: 'Belém Walk', tour_date: LATER_DATE });
    server.delayResponses('GET /tours', 5000, { times: 1 });
    session.sync.refreshDate(LATER_DATE);
    await settleTasks();
  });

  it('stores the list of the latest request', async () => {
    editTour('PATCH', laterTour, { name: 'Belém Ferry' });

    session.sync.refreshDate(LATER_DATE);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listTourNames(LATER_DATE)).toEqual(['Belém Ferry']);
  });

  it('stores it under its own date', async () => {
    await session.sync.refreshDate(TODAY);
    await jest.advanceTimersByTimeAsync(5000);

    expect([TODAY, LATER_DATE].map(listTourNames)).toEqual([['Sintra Palaces'], ['Belém Walk']]);
  });
});

it.each([
  ['refreshDate', false],
  ['refreshDateWithGuests', true],
])('%s caches the guests of a later date: %s', async (functionName, isCached) => {
  const laterTour = server.addTour({ tour_date: LATER_DATE });

  await session.sync[functionName](LATER_DATE);

  expect(hasRecord(laterTour)).toBe(isCached);
});

it('does not let a late delta revert a synced check-in', async () => {
  const [guest] = server.database.guests;
  server.changeGuestStatus(guest, 'no_show');
  server.delayResponses(DELTA_ROUTE, 5000);
  session.sync.refreshTour(tour.id);
  await settleTasks();

  await device.changeStatus(guest, 'checked_in');
  await jest.advanceTimersByTimeAsync(5000);

  expect(device.getGuest(guest).status).toBe('checked_in');
});

it('searches calendar ranges of 100 days until one has a later tour', async () => {
  server.addTour({ tour_date: '2027-06-01' });

  await session.sync.refreshNextTourDate(TODAY);

  expect(server.listRequests('GET /tours/calendar').map(({ query }) => query)).toEqual([
    { start_date: '2027-01-08', end_date: '2027-04-17' },
    { start_date: '2027-04-18', end_date: '2027-07-26' },
  ]);
  expect(session.stores.tourStore.getState().tourDates).toContain('2027-06-01');
});
