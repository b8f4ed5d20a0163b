import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { submitWithLostResponse } from '../../support/lostResponse';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressCheckbox, pressRadio } from '../../support/userActions';

const BATCH_ROUTE = 'POST /tours/batch';

let server;

beforeEach(() => {
  server = createFakeServer();
});

async function fillTourFields(name) {
  await fillField('Tour name', name);
  await fillField('Departure time', '15:00');
  await fillField('Capacity', '12');
}

async function renderFilledForm(weekdayNames) {
  await renderApp(server, { user: server.supervisor, initialUrl: '/tours/new' });
  await fillTourFields('Alfama Food Walk');
  for (const name of weekdayNames) await pressCheckbox(name);
}

async function chooseEndDate(dateName, monthOffset = 0) {
  await pressButton(/^Until:/);
  for (let index = 0; index < Math.abs(monthOffset); index += 1) {
    await pressButton(monthOffset < 0 ? 'Previous month' : 'Next month');
  }
  await pressRadio(dateName);
}

function listStoredDays() {
  return server.database.tours.map((tour) => Number(tour.tour_date.slice(8)));
}

it('creates the tours that it announces', async () => {
  await renderFilledForm(['Sunday']);
  expect(screen.getByText('4 tours, from Sun, 10 Jan to Sun, 31 Jan.')).toBeOnTheScreen();

  await pressButton('Save 4 tours');

  expect(await screen.findByText('4 tours created')).toBeOnTheScreen();
  expect(listStoredDays()).toEqual([10, 17, 24, 31]);
});

it('creates 5 daily tours for a week in 18 taps', async () => {
  const pressSpy = jest.spyOn(userEvent, 'press');
  await renderApp(server, { user: server.supervisor });

  await pressButton('Create a tour');
  await fillTourFields('Alfama');
  await pressCheckbox('Every day');
  await chooseEndDate(/14 January/, -1);
  await pressButton('Save 7 tours');
  for (const name of ['Belém', 'Cascais', 'Douro', 'Évora']) {
    await pressButton('New tour');
    await fillTourFields(name);
    await pressCheckbox('Every day');
    await pressButton('Save 7 tours');
  }

  expect(server.database.tours).toHaveLength(35);
  expect(pressSpy).toHaveBeenCalledTimes(18);
});

it('sends nothing while the tour would run only once', async () => {
  await renderFilledForm(['Sunday']);
  await chooseEndDate(/16 January/, -1);

  await pressButton('Save tours');

  expect(screen.getByText('Choose a later date, so that the tour repeats.')).toBeOnTheScreen();
  expect(server.database.tours).toEqual([]);
});

it('outlines Until while it has an error', async () => {
  await renderFilledForm(['Sunday']);

  await chooseEndDate(/16 January/, -1);

  expect(screen.getByLabelText(/^Until:/)).toHaveStyle({ borderColor: '#B3163C' });
});

it('names the date on which the clocks skip the time', async () => {
  const message = 'departure_time=15:00 does not exist on 2027-01-17 in Europe/Lisbon';
  const data = { code: 'nonexistent_time', field: 'departure_time', message };
  server.interceptRequests(BATCH_ROUTE, { status: 422, data });
  await renderFilledForm(['Sunday']);

  await pressButton('Save 4 tours');

  expect(await screen.findByText(/^The clocks skip this time on Sun, 17 Jan\./)).toBeOnTheScreen();
});

it.each([
  ['a series to other dates', ['Sunday'], BATCH_ROUTE, 'Saturday', [9, 10, 16, 17, 23, 24, 30, 31]],
  ['a series to one tour', ['Friday'], BATCH_ROUTE, 'Friday', [8]],
  ['one tour to a series', [], 'POST /tours', 'Friday', [8, 15, 22, 29]],
])(
  'stores only the retry that changes %s after a lost response',
  async (_, names, route, toggledName, expectedDays) => {
    await renderFilledForm(names);
    await submitWithLostResponse(server, route, () => pressButton(/^Save/));
    await pressCheckbox(toggledName);

    await pressButton(/^Save/);

    await screen.findByText(/tours? created$/i);
    expect(listStoredDays()).toEqual(expectedDays);
  },
);

it('keeps the first series when a retry with another name is another tour', async () => {
  await renderFilledForm(['Sunday']);
  await submitWithLostResponse(server, BATCH_ROUTE, () => pressButton('Save 4 tours'));
  await fillField('Tour name', 'Belém by Bike');
  await pressButton('Save 4 tours');

  await pressButton('Save as another tour');

  await screen.findByText('4 tours created');
  expect(server.database.tours).toHaveLength(8);
});

it('says that a retry kept a booked tour of the first series', async () => {
  await renderFilledForm(['Sunday']);
  await submitWithLostResponse(server, BATCH_ROUTE, () => pressButton('Save 4 tours'));
  server.stubResponse('DELETE /tours/{tour_id}/series', () => ({ deleted_count: 3, kept_count: 1 }));
  await fillField('Capacity', '20');

  await pressButton('Save 4 tours');

  expect(await screen.findByText(/^4 tours created\. Kept 1 with bookings/)).toBeOnTheScreen();
});

it('says how many tours the deletion of a series kept', async () => {
  const tour = server.addTour({ series_id: randomUUID() });
  server.stubResponse('DELETE /tours/{tour_id}/series', () => ({ deleted_count: 41, kept_count: 3 }));
  await renderApp(server, { user: server.supervisor, initialUrl: `/tours/${tour.id}/edit` });
  await pressButton(/^Delete tour/);
  await pressButton('This and later ones…');

  await pressButton('Delete tours');

  expect(await screen.findByText(/^41 tours deleted\. Kept 3 with bookings/)).toBeOnTheScreen();
});
