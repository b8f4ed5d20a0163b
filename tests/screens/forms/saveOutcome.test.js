// What a form says before and after the outcome of its unconfirmed save is known.
import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/deviceEvents';
import { createFakeServer } from '../../support/fakeServer';
import { submitWithLostResponse, UNCONFIRMED_TEXT, waitForSaveLookup } from '../../support/lostResponse';
import { submitCloseForm } from '../../support/manifestScenario';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton, pressRadio } from '../../support/userActions';

const MISSING_TEXT = 'This hasn’t been saved. Try again.';
const SERVER_DEADLINE_MS = 9000;

let server, tour, guest;

beforeEach(() => {
  server = createFakeServer();
  tour = server.addTour({ capacity: 50, series_id: randomUUID() });
  guest = server.addGuest(tour);
});

function openScreen(initialUrl) {
  return renderApp(server, { user: server.supervisor, initialUrl });
}

describe('New tour, whose request was lost', () => {
  beforeEach(async () => {
    await openScreen('/tours/new');
    await fillField('Tour name', 'Belém Walk');
    await fillField('Departure time', '11:00');
    await fillField('Capacity', '12');
    server.dropRequests('POST /tours', { times: 1 });
    await pressButton('Save tour');
  });

  it('stays unconfirmed while the server may still commit', async () => {
    await waitForSaveLookup();

    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('stays unconfirmed while the server is unreachable', async () => {
    server.setReachable(false);

    await advanceTime(SERVER_DEADLINE_MS);

    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('says that it is not saved after the server’s deadline', async () => {
    await advanceTime(SERVER_DEADLINE_MS);

    expect(screen.getByText(MISSING_TEXT)).toBeOnTheScreen();
  });

  it('offers to discard the input after the server’s deadline', async () => {
    await advanceTime(SERVER_DEADLINE_MS);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers to discard the input after a refused retry', async () => {
    server.refuseRequests('POST /tours', 'nonexistent_time', { field: 'departure_time' });
    await pressButton('Save tour');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('still finds an edit that arrives after the server’s deadline', async () => {
  await openScreen(`/tours/${tour.id}/edit`);
  await fillField('Capacity', '10');
  server.dropRequests('PATCH /tours/{tour_id}');
  await pressButton('Save tour');
  await advanceTime(SERVER_DEADLINE_MS);
  server.sendRequestAs(server.supervisor, 'PATCH', `/tours/${tour.id}`, { capacity: 10 });

  await waitForSaveLookup();

  expect(await screen.findByText('Tour saved')).toBeOnTheScreen();
});

it('reports the earlier save of an edit whose retry is refused', async () => {
  await openScreen(`/tours/${tour.id}/edit`);
  await fillField('Capacity', '10');
  await submitWithLostResponse(server, 'PATCH /tours/{tour_id}', () => pressButton('Save tour'));
  server.refuseRequests('PATCH /tours/{tour_id}', 'capacity_exceeded', { field: 'capacity' });
  await fillField('Capacity', '5');
  await pressButton('Save tour');

  await pressButton('Close');

  expect(await screen.findByText('Discard your latest edits?')).toBeOnTheScreen();
});

it('reports the earlier save of a new guest that a retry has found', async () => {
  await openScreen(`/tours/${tour.id}/guests/new`);
  await fillField('Full name', 'Omar Haddad');
  await submitWithLostResponse(server, 'POST /guests', () => pressButton('Save and show QR code'));
  await fillField('Full name', 'Mei Chen');
  await pressButton('Save and show QR code');
  await pressButton('Keep editing');

  await pressButton('Close');

  expect(await screen.findByText('Discard your latest edits?')).toBeOnTheScreen();
});

it('unlocks the choice of a move that is not saved', async () => {
  server.addTour({ name: 'Belém Walk' });
  await openScreen(`/tours/${tour.id}/guests/${guest.id}/move`);
  await pressRadio(/Belém Walk/);
  server.dropRequests('POST /guests/{guest_id}/move');
  await pressButton('Move and show new pass');

  await advanceTime(SERVER_DEADLINE_MS);

  expect(screen.getByRole('radio', { name: /Belém Walk/ })).toBeEnabled();
});

it('leaves a series deletion unconfirmed when its first tour has a booking', async () => {
  await openScreen(`/tours/${tour.id}/edit`);
  await pressButton(/^Delete tour/);
  await pressButton('This and later ones…');
  server.dropRequests('DELETE /tours/{tour_id}/series');
  await pressButton('Delete tours');

  await advanceTime(SERVER_DEADLINE_MS);

  expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
});

it('does not delete a series after Cancel, when a colleague deletes its first tour', async () => {
  const emptyTour = server.addTour({ series_id: randomUUID() });
  await openScreen(`/tours/${emptyTour.id}/edit`);
  await pressButton(/^Delete tour/);
  await pressButton('This and later ones…');
  server.dropRequests('DELETE /tours/{tour_id}/series', { times: 1 });
  await pressButton('Delete tours');
  await advanceTime(SERVER_DEADLINE_MS);
  await pressButton('Cancel');

  server.sendRequestAs(server.supervisor, 'DELETE', `/tours/${emptyTour.id}`);
  await waitForSaveLookup();

  expect(server.listRequests('DELETE /tours/{tour_id}/series')).toHaveLength(0);
});

it('offers to discard an edit whose preceding read gets a server error', async () => {
  await openScreen(`/tours/${tour.id}/guests/${guest.id}/edit`);
  await fillField('Party size', '5');
  server.refuseRequests('GET /tours/{tour_id}/guests', 'service_unavailable');
  await pressButton('Save guest');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers to discard a password change whose retry has the wrong password', async () => {
  await openScreen('/account/password');
  await fillField('Current password', 'a wrong password');
  await fillField('New password', 'a new password');
  server.dropRequests('POST /auth/password', { times: 1 });
  server.refuseRequests('POST /auth/password', 'wrong_password', { field: 'current_password' });
  await pressButton('Save password');
  await pressButton('Save password');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not offer to cancel a close that may be applied', async () => {
  await openScreen(`/tours/${tour.id}/close`);

  await submitWithLostResponse(server, 'POST /tours/{tour_id}/close', submitCloseForm);

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
});

describe('the dialog of a tour’s deletion', () => {
  const pressDelete = () => pressButton('Delete only this tour');

  beforeEach(async () => {
    await openScreen(`/tours/${tour.id}/edit`);
    await pressButton(/^Delete tour/);
  });

  it('disables its alternative while the request is in flight', async () => {
    server.delayResponses('*', 5000);

    await pressDelete();

    expect(screen.getByRole('button', { name: 'This and later ones…' })).toBeDisabled();
  });

  it('offers to cancel when the preceding read gets a server error', async () => {
    server.refuseRequests('GET /tours/{tour_id}/guests', 'service_unavailable');

    await pressDelete();

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
  });

  it('does not offer to cancel a deletion that may be applied', async () => {
    await submitWithLostResponse(server, 'DELETE /tours/{tour_id}', pressDelete);

    expect(screen.getByRole('button', { name: 'Leave anyway' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });
});
