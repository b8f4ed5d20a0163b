import { randomUUID } from 'node:crypto';

import { buildGuest, TODAY } from '../../tests/support/builders';
import { arrangeCachedTour } from '../../tests/support/syncScenario';

const NEW_TOUR_ID = randomUUID();
const TOUR_VALUES = { name: 'Belém Walk', tour_date: TODAY, departure_time: '11:00', capacity: 20 };
const GUEST_VALUES = { full_name: 'Omar Haddad', party_size: 2 };

let server;
let device;
let guest;
let newGuest;

beforeEach(async () => {
  ({ server, device, guest } = await arrangeCachedTour({ role: 'supervisor' }));
  newGuest = buildGuest({ tour_id: guest.tour_id });
});

describe('when no delta follows the response', () => {
  beforeEach(() => {
    server.dropRequests('GET /tours/{tour_id}/guests');
  });

  it('caches a created tour', async () => {
    await device.session.tours.createTour({ id: NEW_TOUR_ID }, TOUR_VALUES);

    expect(device.getTourView(NEW_TOUR_ID)).toMatchObject({ tour: { name: 'Belém Walk' }, guests: [] });
  });

  it('marks the date of a created tour as having tours', async () => {
    await device.session.tours.createTour({ id: NEW_TOUR_ID }, { ...TOUR_VALUES, tour_date: '2027-02-03' });

    expect(device.session.stores.tourStore.getState().tourDates).toContain('2027-02-03');
  });

  it('caches an updated tour', async () => {
    await device.session.tours.updateTour(guest.tour_id, { capacity: 10 });

    expect(device.getTourView(guest.tour_id).tour.capacity).toBe(10);
  });

  it('caches a created guest', async () => {
    await device.session.tours.createGuest(newGuest, GUEST_VALUES);

    expect(device.getGuest(newGuest)).toMatchObject({ ...GUEST_VALUES, qr_token: newGuest.qr_token });
  });

  it('caches an updated guest', async () => {
    await device.session.tours.updateGuest(guest, { party_size: 3 });

    expect(device.getGuest(guest).party_size).toBe(3);
  });

  it('removes a deleted guest', async () => {
    await device.session.tours.deleteGuest(guest);

    expect(device.getGuest(guest)).toBeUndefined();
  });
});

describe.each([
  ['POST /tours', (tours) => tours.createTour({ id: NEW_TOUR_ID }, TOUR_VALUES)],
  ['PATCH /tours/{tour_id}', (tours) => tours.updateTour(guest.tour_id, { departure_time: '11:30' })],
  ['DELETE /tours/{tour_id}', (tours) => tours.deleteTour(device.getTourView(guest.tour_id))],
  ['POST /guests', (tours) => tours.createGuest(newGuest, GUEST_VALUES)],
  ['PATCH /guests/{guest_id}', (tours) => tours.updateGuest(device.getGuest(guest), { booking_ref: null })],
  ['DELETE /guests/{guest_id}', (tours) => tours.deleteGuest(guest)],
])('%s', (route, runCommand) => {
  it('succeeds when only the response is lost', async () => {
    server.dropResponses(route);

    await expect(runCommand(device.session.tours)).resolves.toBeTruthy();
  });

  it('is unconfirmed when the request is lost', async () => {
    server.dropRequests(route);

    await expect(runCommand(device.session.tours)).rejects.toMatchObject({ code: 'save_unconfirmed' });
  });
});

it('caches a tour whose first request was lost', async () => {
  server.dropRequests('POST /tours', { times: 1 });
  await Promise.allSettled([device.session.tours.createTour({ id: NEW_TOUR_ID }, TOUR_VALUES)]);

  await device.session.tours.createTour({ id: NEW_TOUR_ID }, TOUR_VALUES);

  expect(device.getTourView(NEW_TOUR_ID).tour.name).toBe('Belém Walk');
});

it('changes nothing locally while offline', async () => {
  server.setReachable(false);

  await expect(device.session.tours.deleteGuest(guest)).rejects.toMatchObject({
    code: 'save_unconfirmed',
  });
  expect(device.getGuest(guest).full_name).toBe('Ana de la Cruz');
});

it('has the current seat count when a refusal is reported', async () => {
  server.addGuest({ id: guest.tour_id }, { party_size: 46 });
  server.refuseRequests('POST /guests', 'capacity_exceeded');

  const save = device.session.tours.createGuest(newGuest, GUEST_VALUES);

  await expect(save).rejects.toMatchObject({ code: 'capacity_exceeded' });
  expect(device.getTourView(guest.tour_id).totals.pax_expected).toBe(49);
});

it('keeps a tour whose deletion is refused', async () => {
  server.refuseRequests('DELETE /tours/{tour_id}', 'tour_has_checked_in_guests');

  const deletion = device.session.tours.deleteTour(device.getTourView(guest.tour_id));

  await expect(deletion).rejects.toMatchObject({ code: 'tour_has_checked_in_guests' });
  expect(device.getTourView(guest.tour_id).guests).toHaveLength(3);
});
