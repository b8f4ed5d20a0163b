// Each form is edited, or left, after a save whose response was lost.
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../support/fakeServer';
import { submitWithLostResponse, waitForSaveLookup } from '../../support/lostResponse';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

let server, tour;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 50 });
});

async function submitUnconfirmed(path, fields, submitLabel, route) {
  await renderApp(server, { user: server.supervisor, initialUrl: path });
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await submitWithLostResponse(server, route, () => pressButton(submitLabel));
}

describe('Edit tour, with the capacity typed back from 10 to 50', () => {
  beforeEach(async () => {
    await submitUnconfirmed(
      `/tours/${tour.id}/edit`,
      { Capacity: '10' },
      'Save tour',
      'PATCH /tours/{tour_id}',
    );
    await fillField('Capacity', '50');
  });

  it('saves 50', async () => {
    await pressButton('Save tour');

    expect(tour.capacity).toBe(50);
  });

  it('keeps 50 as an unsaved edit when the lookup finds 10', async () => {
    await waitForSaveLookup();

    expect(screen.getByText(/Your latest edits aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('50');
  });

  it('says on Close that the change may be saved', async () => {
    await pressButton('Close');

    expect(await screen.findByText('This may already be saved')).toBeOnTheScreen();
  });
});

it('keeps one new tour, with the latest input', async () => {
  const fields = { 'Tour name': 'Belém Walk', 'Departure time': '11:00', Capacity: '12' };
  await submitUnconfirmed('/tours/new', fields, 'Save tour', 'POST /tours');
  await fillField('Capacity', '16');

  await pressButton('Save tour');

  expect(server.database.tours).toMatchObject([{ capacity: 50 }, { capacity: 16 }]);
});

describe('Add guest, with a party that takes the last seats', () => {
  const SAVE_LABEL = 'Save and show QR code';

  beforeEach(() => {
    const fields = { 'Full name': 'Omar Haddad', 'Party size': '50' };
    return submitUnconfirmed(`/tours/${tour.id}/guests/new`, fields, SAVE_LABEL, 'POST /guests');
  });

  it('applies an edit and keeps the generated reference', async () => {
    const [{ booking_ref }] = server.database.guests;
    await fillField('Party size', '49');

    await pressButton(SAVE_LABEL);

    expect(server.database.guests).toMatchObject([{ party_size: 49, booking_ref }]);
  });

  it('does not count the saved party against itself', async () => {
    await fillField('Remark (optional)', 'School group');

    await waitForSaveLookup();

    expect(screen.getByText(/^No seats left/)).toBeOnTheScreen();
    expect(screen.queryByText(/^This tour is full/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Correct the booking', ['Mei Chen']],
    ['Add as another guest', ['Omar Haddad', 'Mei Chen']],
  ])('asks about another name, and after "%s" stores %j', async (choiceLabel, expectedNames) => {
    await fillField('Full name', 'Mei Chen');
    await pressButton(SAVE_LABEL);

    await pressButton(choiceLabel);

    await screen.findByRole('img', { name: 'QR code for Mei Chen' });
    expect(server.database.guests.map((guest) => guest.full_name)).toEqual(expectedNames);
  });
});

it.each([
  ['Keep it as it is', ['Coach left 10 minutes late.']],
  ['Add a second note', ['Coach left 10 minutes late.', 'Coach left 20 minutes late.']],
])('asks about an edited note, and after "%s" stores %j', async (choiceLabel, expectedTexts) => {
  server.closeTour(tour);
  const fields = { 'What happened?': 'Coach left 10 minutes late.' };
  await submitUnconfirmed(
    `/tours/${tour.id}/note`,
    fields,
    'Add note',
    'POST /manifests/{manifest_id}/notes',
  );
  await fillField('What happened?', 'Coach left 20 minutes late.');
  await pressButton('Add note');

  await pressButton(choiceLabel);

  await screen.findByText('Override note added');
  expect(server.database.notes.map((note) => note.text)).toEqual(expectedTexts);
});

it('keeps one invited user, with the corrected address', async () => {
  const fields = { 'Full name': 'Kim Park', Username: 'kim', Email: 'kim@example.org' };
  await submitUnconfirmed('/staff/invite', fields, 'Send invitation', 'POST /staff');
  await fillField('Email', 'kim@example.com');

  await pressButton('Send invitation');

  expect(server.database.users.slice(3)).toMatchObject([{ email: 'kim@example.com' }]);
});

it('confirms a second unconfirmed invitation whose username was typed with a capital', async () => {
  await renderApp(server, { user: server.supervisor, initialUrl: '/staff/invite' });
  await fillField('Full name', 'Kim Park');
  await fillField('Username', 'kim');
  await fillField('Email', 'kim@example.com');
  server.dropRequests('POST /staff', { times: 1 });
  await pressButton('Send invitation');
  await fillField('Username', 'KimP');
  await submitWithLostResponse(server, 'POST /staff', () => pressButton('Send invitation'));

  await waitForSaveLookup();

  expect(await screen.findByText(/^Code .* kim@example.com/)).toBeOnTheScreen();
});

it('replaces the password that the unconfirmed change has set', async () => {
  const fields = { 'Current password': 'old password', 'New password': 'first password' };
  await submitUnconfirmed('/account/password', fields, 'Save password', 'POST /auth/password');
  server.refuseRequests('POST /auth/password', 'wrong_password', { field: 'current_password', times: 1 });
  await fillField('New password', 'second password');

  await pressButton('Save password');

  await screen.findByText('Password changed');
  expect(server.listRequests('POST /auth/password').at(-1).body).toEqual({
    current_password: 'first password',
    new_password: 'second password',
  });
});
