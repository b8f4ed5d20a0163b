import { buildGuest, buildTour, NOW, TODAY } from '../../tests/support/builders';
import { buildAction } from '../../tests/support/syncBuilders';
import {
  calculateDayTotals,
  calculateTourTotals,
  findNextDeparture,
  findNextTourDate,
  isOverdue,
  selectToursOnDate,
} from './tourList';

function buildTourCache(toursByDate, recordTours = []) {
  return {
    tourListsByDate: new Map(Object.entries(toursByDate).map(([date, tours]) => [date, { tours }])),
    summariesByTourId: new Map(),
    recordsByTourId: new Map(recordTours.map((tour) => [tour.id, { tour }])),
  };
}

describe('selectToursOnDate', () => {
  const tour = buildTour();
  const movedTour = { ...tour, tour_date: '2027-01-20', version: 2 };

  it('orders tours by departure instant, then by name', () => {
    const tours = [
      buildTour({ name: 'B', departure_at: '2027-01-08T09:00:00Z' }),
      buildTour({ name: 'A', departure_at: '2027-01-08T09:00:00Z' }),
      buildTour({ name: 'C', departure_at: '2027-01-08T10:00:00+02:00' }),
    ];

    const selectedTours = selectToursOnDate(buildTourCache({ [TODAY]: tours }), TODAY);

    expect(selectedTours.map(({ name }) => name)).toEqual(['C', 'A', 'B']);
  });

  it('includes a tour that only has a record', () => {
    expect(selectToursOnDate(buildTourCache({}, [tour]), TODAY)).toEqual([tour]);
  });

  it('omits a listed tour whose newer record has another date', () => {
    expect(selectToursOnDate(buildTourCache({ [TODAY]: [tour] }, [movedTour]), TODAY)).toEqual([]);
  });

  it('omits a listed tour that another date lists in a newer version', () => {
    const tourCache = buildTourCache({ '2027-01-20': [movedTour], [TODAY]: [tour] });

    expect(selectToursOnDate(tourCache, TODAY)).toEqual([]);
  });
});

it('finds the first open tour that has not departed', () => {
  const tours = [
    buildTour({ name: 'Departed', departure_at: '2027-01-08T08:00:00Z' }),
    buildTour({ name: 'Closed', status: 'closed' }),
    buildTour({ name: 'Next' }),
  ];

  expect(findNextDeparture(tours, Date.parse(NOW)).name).toBe('Next');
});

it.each([
  ['2027-01-08', '2027-01-12'],
  ['2027-02-01', null],
])('finds the next tour date after %s: %s', (date, expectedDate) => {
  expect(findNextTourDate(new Set(['2027-02-01', '2027-01-08', '2027-01-12']), date)).toBe(expectedDate);
});

it.each([
  ['open', '2027-01-08T08:00:00Z', true],
  ['open', NOW, true],
  ['open', '2027-01-08T09:00:00Z', false],
  ['closed', '2027-01-08T08:00:00Z', false],
])('a tour that is %s and departs at %s is overdue: %s', (status, departure_at, isExpected) => {
  expect(isOverdue(buildTour({ status, departure_at }), Date.parse(NOW))).toBe(isExpected);
});

it('sums a cached tour with its pending check-in and an uncached tour', () => {
  const cachedTour = buildTour();
  const uncachedTour = buildTour({ totals: { pax_checked_in: 1, pax_expected: 10 } });
  const guest = buildGuest({ party_size: 4 });

  const totals = calculateDayTotals([cachedTour, uncachedTour], {
    recordsByTourId: new Map([[cachedTour.id, { guests: [guest] }]]),
    pendingActions: [
      { client_event_id: 'action-1', payload: { guest_id: guest.id, to_status: 'checked_in' } },
    ],
  });

  expect(totals).toEqual({ pax_checked_in: 5, pax_expected: 14 });
});

describe('calculateTourTotals with pushed totals above the cursor', () => {
  const guest = buildGuest({ version: 5 });
  const tour = buildTour({ version: 9, totals: { checked_in: 0 } });

  it('counts a pending action', () => {
    const record = { cursor: 5, guests: [guest] };

    expect(calculateTourTotals(tour, record, [buildAction(guest, 'checked_in')]).checked_in).toBe(1);
  });

  it('counts a synced action that is newer than those totals', () => {
    const record = { cursor: 5, guests: [{ ...guest, status: 'checked_in', version: 10 }] };

    expect(calculateTourTotals(tour, record, []).checked_in).toBe(1);
  });
});
