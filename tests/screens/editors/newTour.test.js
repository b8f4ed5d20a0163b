import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { submitWithLostResponse } from '../../support/lostResponse';
import { setCalendarSettings } from '../../support/mocks/expoLocalization';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderEmptyForm() {
  return renderApp(server, { user: server.supervisor, initialUrl: '/tours/new' });
}

async function renderFilledForm() {
  await renderEmptyForm();
  await fillField('Tour name', 'Alfama Food Walk');
  await fillField('Departure time', '0830');
  await fillField('Capacity', '12');
}

it('creates the tour with the typed values', async () => {
  await renderFilledForm();

  await pressButton('Save tour');

  await screen.findByText('Tour created');
  expect(server.database.tours).toMatchObject([
    { name: 'Alfama Food Walk', departure_at: '2027-01-08T08:30:00.000Z', meeting_point: null, capacity: 12 },
  ]);
});

it('opens the created tour', async () => {
  await renderFilledForm();

  await pressButton('Save tour');

  expect(screen).toHavePathname(`/tours/${server.database.tours[0].id}`);
});

it('takes the date from the month view', async () => {
  await renderEmptyForm();
  await pressButton('Date: Fri, 8 Jan');

  await pressRadio(/21 January/);

  expect(screen.getByRole('button', { name: 'Date: Thu, 21 Jan' })).toBeOnTheScreen();
});

it('shows a 12-hour time and sends a 24-hour one', async () => {
  setCalendarSettings({ uses24hourClock: false });
  await renderFilledForm();

  await fillField('Departure time', '2030');
  expect(screen.getByLabelText('Departure time')).toHaveDisplayValue('8:30 PM');
  await pressButton('Save tour');

  expect(server.database.tours).toMatchObject([{ departure_at: '2027-01-08T20:30:00.000Z' }]);
});

it('shows how a typed time was understood', async () => {
  await renderEmptyForm();

  await fillField('Departure time', '8:30 pm');

  expect(screen.getByLabelText('Departure time')).toHaveDisplayValue('20:30');
});

it('shows an error for each required field that is empty', async () => {
  await renderEmptyForm();

  await pressButton('Save tour');

  expect(await screen.findByText('Enter a name for the tour.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a time such as 08:30.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 1 to 1000.')).toBeOnTheScreen();
});

it('announces a field error with the label of its field', async () => {
  server.refuseRequests('POST /tours', 'nonexistent_time', { field: 'departure_time' });
  await renderFilledForm();

  await pressButton('Save tour');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Departure time: The clocks skip this time on that date. Choose another.',
  );
});

it('keeps the input when the server is unreachable', async () => {
  await renderFilledForm();
  server.dropRequests('POST /tours');

  await pressButton('Save tour');

  expect(await screen.findByText(/^Couldn’t confirm that this was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tour name')).toHaveDisplayValue('Alfama Food Walk');
});

it('removes the error of a skipped time when the date changes', async () => {
  server.refuseRequests('POST /tours', 'nonexistent_time', { field: 'departure_time' });
  await renderFilledForm();
  await pressButton('Save tour');
  await screen.findByText(/^The clocks skip this time/);
  await pressButton('Date: Fri, 8 Jan');

  await pressRadio(/21 January/);

  expect(screen.queryByText(/^The clocks skip this time/)).not.toBeOnTheScreen();
});

it('sends one request when Save is pressed twice', async () => {
  await renderFilledForm();
  server.delayResponses('POST /tours', 2000);

  await pressButton('Save tour');
  await pressButton('Save tour');
  await advanceTime(2000);

  expect(server.listRequests('POST /tours')).toHaveLength(1);
});

it.each([
  ['Save as another tour', ['Alfama Food Walk', 'Belém by Bike']],
  ['Correct the tour', ['Belém by Bike']],
])('applies "%s" to a retry under another name after a lost response', async (answer, expectedNames) => {
  await renderFilledForm();
  await submitWithLostResponse(server, 'POST /tours', () => pressButton('Save tour'));
  await fillField('Tour name', 'Belém by Bike');
  await pressButton('Save tour');

  await pressButton(answer);

  await screen.findByText('Tour created');
  expect(server.database.tours.map((tour) => tour.name)).toEqual(expectedNames);
});
