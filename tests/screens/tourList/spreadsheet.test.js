import { fireEvent, screen } from '@testing-library/react-native';

import { WORKBOOK_BYTES } from '../../support/builders';
import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressRadio } from '../../support/userActions';

const ROUTE = 'GET /exports/guests';

let server, tour;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour();
});

async function openPeriodSheet() {
  const { adapters } = await renderApp(server, { user: server.supervisor });
  await pressButton('Share as spreadsheet');
  return adapters;
}

it('lets a guide share a tour in 3 taps', async () => {
  const { adapters } = await renderApp(server);

  await pressButton(/Sintra Palaces/);
  await pressButton('Tour details');
  await pressButton(/^Share as spreadsheet/);

  expect(server.listRequests(ROUTE)).toMatchObject([{ query: { tour_id: tour.id } }]);
  expect(adapters.shareWorkbook).toHaveBeenCalledWith(WORKBOOK_BYTES, {
    fileName: 'manifest-2027-01-08-0930-sintra-palaces.xlsx',
  });
});

it('lets a supervisor share yesterday in 3 taps', async () => {
  await renderApp(server, { user: server.supervisor });

  await pressRadio(/^Thursday, 7 January/);
  await pressButton('Share as spreadsheet');
  await pressButton(/^Yesterday/);

  expect(server.listRequests(ROUTE)).toMatchObject([
    { query: { start_date: '2027-01-07', end_date: '2027-01-07' } },
  ]);
});

it('offers no period to a guide', async () => {
  await renderApp(server);
  await screen.findByText('Sintra Palaces');

  expect(screen.queryByRole('button', { name: 'Share as spreadsheet' })).not.toBeOnTheScreen();
});

it('shows progress for longer than other requests may take', async () => {
  server.delayResponses(ROUTE, 30_000);
  await openPeriodSheet();

  await pressButton(/^Last month/);
  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: /Preparing the file/ })).toBeDisabled();
});

it('shares nothing after the sheet is closed', async () => {
  server.delayResponses(ROUTE, 2000);
  const adapters = await openPeriodSheet();
  await pressButton(/^This month/);

  fireEvent(screen.getByText(/^Tour totals/), 'accessibilityEscape');
  await advanceTime(2000);

  expect(adapters.shareWorkbook).not.toHaveBeenCalled();
});

it('says that a spreadsheet needs a connection', async () => {
  await openPeriodSheet();
  server.setReachable(false);

  await pressButton(/^This month/);

  expect(await screen.findByText(/^A spreadsheet needs a connection/)).toBeOnTheScreen();
});

it('reports a failure of the share sheet', async () => {
  const adapters = await openPeriodSheet();
  adapters.shareWorkbook.mockRejectedValue(new Error('no space left on device'));

  await pressButton(/^This month/);

  expect(await screen.findByText(/^This phone couldn’t share the file/)).toBeOnTheScreen();
});
