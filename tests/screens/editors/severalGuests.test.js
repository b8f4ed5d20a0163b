import { screen, userEvent } from '@testing-library/react-native';

import { SERVER_DEADLINE_MS } from '../../../lib/domain/timeouts';
import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

const LIST_LABEL = 'One booking a line';

let server, tour;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 50 });
});

async function previewList(text) {
  await renderApp(server, { user: server.supervisor, initialUrl: `/tours/${tour.id}/guests/batch` });
  await fillField(LIST_LABEL, text);
  await pressButton('Preview');
}

it('adds 40 bookings from Tour list with one paste and 5 taps', async () => {
  const lines = Array.from({ length: 40 }, (_, index) => `RSL-${index}\tAna Silva\t1`);
  await renderApp(server, { user: server.supervisor });

  await pressButton(/Sintra Palaces/);
  await userEvent.press((await screen.findAllByRole('button', { name: 'Add guest' }))[0]);
  await pressButton('Add several guests');
  await fillField(LIST_LABEL, lines.join('\n'));
  await pressButton('Preview');
  await pressButton('Add 40 guests');

  expect(await screen.findByText('Pass 1 of 40')).toBeOnTheScreen();
  expect(server.database.guests).toHaveLength(40);
});

it('steps through the new passes in the order of the list', async () => {
  await previewList('Mei Chen\nAna Silva');
  await pressButton('Add 2 guests');

  await pressButton('Next pass');

  expect(screen.getByRole('img', { name: 'QR code for Ana Silva' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next pass' })).toBeDisabled();
});

describe('a list with a bad line', () => {
  beforeEach(() => previewList('Name,Phone\nMei Chen,\nRita Lopes,+44 7911 12345'));

  it('stores the line once it is fixed', async () => {
    await pressButton(/Line 3 · Phone number is too short/);
    await screen.findByText(/^This number is too short/);
    await fillField('Phone (optional)', '+44 7911 123456');
    await pressButton('Keep in the list');

    await pressButton('Add 2 guests');

    expect(server.database.guests).toMatchObject([{ phone: null }, { phone: '+447911123456' }]);
  });

  it('keeps the line in the field after the others are added, and asks before it is discarded', async () => {
    await pressButton('Add 1 guest');
    await screen.findByText('Guest pass');

    await pressButton('Close');
    expect(screen.getByLabelText(LIST_LABEL).props.value).toBe('Name,Phone\nRita Lopes,+44 7911 12345');

    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to the list without a line that was removed', async () => {
    await pressButton(/Rita Lopes/);
    await pressButton('Remove this line');

    await pressButton('Back');

    expect(screen.getByLabelText(LIST_LABEL).props.value).toBe('Name,Phone\nMei Chen,');
  });
});

it('stores a column in the role that the supervisor chooses', async () => {
  await previewList('Name,Heads\nMei Chen,3');
  await pressButton(/Not used: Heads/);
  await pressButton(/^Heads/);
  await pressRadio('Party size');
  await pressButton('Done');

  await pressButton('Add 1 guest');

  expect(server.database.guests).toMatchObject([{ party_size: 3 }]);
});

it.each([
  ['Count it', 3],
  ['Leave it out', 1],
])('applies the answer "%s" to an unknown column of counts', async (answer, expectedSize) => {
  await previewList('Name,Heads\nMei Chen,3');

  await pressButton(answer);

  expect(screen.queryByText('Is “Heads” a number of people?')).not.toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^Ready · ${expectedSize} `))).toBeOnTheScreen();
});

it('skips a booking that a colleague has just added', async () => {
  await previewList('Mei Chen, R-1\nAna Silva, R-2');
  server.dropSocketMessages();
  server.addGuest(tour, { full_name: 'Mei Chen', booking_ref: 'R-1' });
  server.refuseRequests('POST /guests/batch', 'duplicate_booking_ref');

  await pressButton('Add 2 guests');

  expect(await screen.findByText(/^Nobody was added/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Already booked: 1 line')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 guest' })).toBeEnabled();
});

it('repeats the ids of a list that is not saved, because its request may still arrive', async () => {
  await previewList('Mei Chen\nAna Silva');
  server.refuseRequests('POST /guests/batch', 'service_unavailable', { times: 1 });
  await pressButton('Add 2 guests');
  await advanceTime(SERVER_DEADLINE_MS);

  await pressButton('Add 2 guests');

  const [request, retry] = server.listRequests('POST /guests/batch');
  expect(retry.body).toEqual(request.body);
});

it('adds nobody above the capacity', async () => {
  await previewList('Mei Chen, 30\nAna Silva, 21');

  expect(screen.getByText(/^The list has 51 people, and the tour has 50 seats left/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 guests' })).toBeDisabled();
});

it('refuses more than 1,000 bookings', async () => {
  await previewList('Mei Chen\n'.repeat(1001));

  expect(await screen.findByText(/^This list has 1,001 bookings, so nobody was added/)).toBeOnTheScreen();
});
