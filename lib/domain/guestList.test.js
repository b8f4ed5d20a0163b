import { buildGuest } from '../../tests/support/builders';
import { selectGuestRows } from './guestList';
import { parseSearchQuery } from './search';

const ana = buildGuest({ full_name: 'Ana Silva', status: 'checked_in' });
const bruno = buildGuest({ full_name: 'Bruno Silva' });
const carla = buildGuest({ full_name: 'Carla Lopes', status: 'no_show' });
const checkedInBruno = { ...bruno, status: 'checked_in' };
const GUESTS = [ana, bruno, carla];
const CRITERIA = { query: null, statuses: [], order: 'name', baselineGuests: GUESTS };

it('shows every guest without criteria', () => {
  expect(selectGuestRows(GUESTS, CRITERIA)).toEqual({ visibleGuests: GUESTS, hiddenMatches: [] });
});

it('filters by several statuses', () => {
  const rows = selectGuestRows(GUESTS, { ...CRITERIA, statuses: ['booked', 'no_show'] });

  expect(rows).toEqual({ visibleGuests: [bruno, carla], hiddenMatches: [] });
});

it('returns the search matches that the filter hides', () => {
  const rows = selectGuestRows(GUESTS, {
    ...CRITERIA,
    statuses: ['booked'],
    query: parseSearchQuery('silva'),
  });

  expect(rows).toEqual({ visibleGuests: [bruno], hiddenMatches: [ana] });
});

it('lists booked guests first', () => {
  const rows = selectGuestRows(GUESTS, { ...CRITERIA, order: 'booked_first' });

  expect(rows.visibleGuests).toEqual([bruno, ana, carla]);
});

it('keeps a changed guest in the filter', () => {
  const rows = selectGuestRows([ana, checkedInBruno, carla], { ...CRITERIA, statuses: ['booked'] });

  expect(rows.visibleGuests).toEqual([checkedInBruno]);
});

it('keeps a changed guest at its index', () => {
  const rows = selectGuestRows([ana, checkedInBruno, carla], { ...CRITERIA, order: 'booked_first' });

  expect(rows.visibleGuests).toEqual([checkedInBruno, ana, carla]);
});

it('adds a guest whose new status matches the filter', () => {
  const rows = selectGuestRows([ana, checkedInBruno, carla], { ...CRITERIA, statuses: ['checked_in'] });

  expect(rows.visibleGuests).toEqual([ana, checkedInBruno]);
});
