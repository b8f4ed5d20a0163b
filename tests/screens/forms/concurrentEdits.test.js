import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 4 });
  guest = server.addGuest(tour, { party_size: 2 });
});

function openScreen(initialUrl) {
  return renderApp(server, { user: server.supervisor, initialUrl });
}

async function patchOnAnotherDevice(path, changes) {
  server.sendRequestAs(server.supervisor, 'PATCH', path, changes);
  await advanceTime(100);
}

it('updates the untouched date of the Tour editor, and keeps the edited capacity', async () => {
  await openScreen(`/tours/${tour.id}/edit`);
  await fillField('Capacity', '20');

  await patchOnAnotherDevice(`/tours/${tour.id}`, { tour_date: '2027-01-09', capacity: 30 });

  expect(screen.getByRole('button', { name: 'Date: Sat, 9 Jan' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('20');
});

it('saves a value that is typed back over the change of another device', async () => {
  await openScreen(`/tours/${tour.id}/guests/${guest.id}/edit`);
  await patchOnAnotherDevice(`/guests/${guest.id}`, { party_size: 3 });
  await pressButton('One person fewer');

  await pressButton('Save guest');

  expect(server.listRequests('PATCH /guests/{guest_id}')[0].body).toEqual({ party_size: 2 });
});

it('updates the untouched role of a staff account', async () => {
  await openScreen(`/staff/${server.guide.id}`);

  await patchOnAnotherDevice(`/staff/${server.guide.id}`, { role: 'supervisor' });

  expect(screen.getByRole('radio', { name: 'Supervisor' })).toBeChecked();
});

it('removes the capacity error when another device raises the capacity', async () => {
  server.refuseRequests('PATCH /guests/{guest_id}', 'capacity_exceeded', { field: 'party_size' });
  await openScreen(`/tours/${tour.id}/guests/${guest.id}/edit`);
  await fillField('Party size', '5');
  await pressButton('Save guest');
  await screen.findByText('This tour has room for a party of 4 at most.');

  await patchOnAnotherDevice(`/tours/${tour.id}`, { capacity: 10 });

  expect(screen.queryByText(/^This tour has room/)).not.toBeOnTheScreen();
});

describe.each([
  ['Edit tour', () => 'edit', 'Tour name', 'Save tour', 'Tour saved'],
  ['Edit guest', () => `guests/${guest.id}/edit`, 'Full name', 'Save guest', /^Guest saved/],
  ['Add guest', () => 'guests/new', 'Full name', 'Save and show QR code', 'Guest pass'],
])('%s, when another device closes the tour', (_, getSubpath, fieldLabel, submitLabel, successText) => {
  beforeEach(async () => {
    await openScreen(`/tours/${tour.id}/${getSubpath()}`);
    await fillField(fieldLabel, 'Belém');
    server.closeTour(tour);
    await screen.findByText('The manifest is closed');
  });

  it('locks the fields and the submit button', () => {
    expect(screen.getByLabelText(fieldLabel)).toBeDisabled();
    expect(screen.getByRole('button', { name: submitLabel })).toBeDisabled();
  });

  it('saves the typed input after a reopen', async () => {
    await pressButton('Reopen');
    await pressButton('Reopen tour');
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Belém');

    await pressButton(submitLabel);

    expect(await screen.findByText(successText)).toBeOnTheScreen();
  });
});
