import { screen, userEvent } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../../lib/theme/colors';
import {
  arrangeOpenTour,
  listRowNames,
  pressCounter,
  renderTourOverview,
} from '../../support/checkInScenario';
import { fillField, pressButton } from '../../support/userActions';

let server, tour, ana, jose;

beforeEach(() => {
  ({ server, tour, ana, jose } = arrangeOpenTour());
  server.changeGuestStatus(ana, 'checked_in');
  server.changeGuestStatus(jose, 'no_show');
});

describe('search', () => {
  it('lists only the matching guests', async () => {
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'diaz');

    expect(listRowNames()).toEqual(['José Díaz']);
  });

  it.each([
    ['dia', 'Día'],
    ['07700 900412', '7700900412'],
  ])('"%s" highlights "%s"', async (searchText, expectedText) => {
    await renderTourOverview(server, tour);

    await fillField('Search guests', searchText);

    expect(screen.getByText(expectedText)).toHaveStyle({ color: LIGHT_COLORS.primary });
  });

  it('shows the remark that it matched on the row', async () => {
    server.addGuest(tour, { booking_ref: 'B6YC2E', remark: 'Wheelchair' });
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'wheel');

    expect(screen.getByText('B6YC2E · Wheelchair')).toBeOnTheScreen();
  });

  it('lists another tour’s exact match before this tour’s similar names', async () => {
    server.addGuest(server.addTour({ name: 'Food Walk', departure_time: '14:15' }), {
      full_name: 'Rui Dias',
    });
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'dias');

    const titles = screen.getAllByText(/^(On another|Similar)/).map((title) => title.props.children);
    expect(titles).toEqual(['On another tour today', 'Similar names on this tour']);
    expect(screen.getByText('14:15 · Food Walk')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['José Díaz']);
  });

  it('does not change the head count', async () => {
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'chen');

    expect(screen.getByText('09:30 · 4 of 6 people · 66%')).toBeOnTheScreen();
  });

  it('says that nothing matches', async () => {
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'kowalski');

    expect(screen.getByText('No match for “kowalski”')).toBeOnTheScreen();
  });

  it('says that a tour has no guests instead of no match', async () => {
    await renderTourOverview(server, server.addTour());

    await fillField('Search guests', 'kowalski');

    expect(screen.getByText('No guests yet')).toBeOnTheScreen();
  });

  it('collapses the header', async () => {
    await renderTourOverview(server, tour);

    await fillField('Search guests', 'chen');

    expect(screen.queryByLabelText('No-show: 1 booking')).not.toBeOnTheScreen();
  });

  it('restores the counters when it is closed', async () => {
    await renderTourOverview(server, tour);
    await fillField('Search guests', 'chen');

    await pressButton('Clear search');
    await pressButton('Close search');

    expect(screen.getByLabelText('No-show: 1 booking')).toBeOnTheScreen();
  });
});

describe('status filter', () => {
  beforeEach(() => renderTourOverview(server, tour));

  it('shows the status of a pressed counter', async () => {
    await pressCounter('No-show');

    expect(listRowNames()).toEqual(['José Díaz']);
  });

  it('is cleared by a second press of the counter', async () => {
    await pressCounter('No-show');

    await pressCounter('No-show');

    expect(screen.getByText('All 3 bookings')).toBeOnTheScreen();
  });

  it('offers all bookings when no guest has the status', async () => {
    await pressCounter('Rejected');

    await pressButton('Show all bookings');

    expect(screen.getByText('All 3 bookings')).toBeOnTheScreen();
  });

  it('offers a match that it hides', async () => {
    await pressCounter('Checked-in');
    await fillField('Search guests', 'd');

    await pressButton('Show 1 more match in No-show');

    expect(listRowNames()).toEqual(['Ana de la Cruz', 'José Díaz']);
  });

  it('takes several statuses from the sheet', async () => {
    await pressButton('Filter and sort');

    await userEvent.press(screen.getByLabelText('Booked'));
    await userEvent.press(screen.getByLabelText('No-show'));
    await pressButton('Show 2 bookings');

    expect(listRowNames()).toEqual(['José Díaz', 'Mei Chen']);
  });

  it('keeps a row whose status has changed', async () => {
    await pressCounter('Booked');

    await pressButton('Check in Mei Chen');

    expect(screen.getByLabelText('Checked-in. Change status of Mei Chen')).toBeOnTheScreen();
  });

  it('removes a changed row when the search changes', async () => {
    await pressCounter('Booked');
    await pressButton('Check in Mei Chen');

    await fillField('Search guests', 'chen');

    expect(listRowNames()).toEqual([]);
  });
});
