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
    await device.session.tours.createTour(NEW_TOUR_ID, TOUR_VALUES);

    expect(device.getTourView(NEW_TOUR_ID)).toMatchObject({ tour: { name: 'Belém Walk' }, guests: [] });
  });

  it('marks the date of a created tour as having tours', async () => {
    await device.session.tours.createTour(NEW_TOUR_ID, { ...TOUR_VALUES, tour_date: '2027-02-03' });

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

describe('when a lost response is retried', () => {
  beforeEach(() => {
    server.dropResponses('*', { times: 1 });
  });

  it('creates one tour, with the edited values', async () => {
    await Promise.allSettled([device.session.tours.createTour(NEW_TOUR_ID, TOUR_VALUES)]);

    await device.session.tours.createTour(NEW_TOUR_ID, { ...TOUR_VALUES, name: 'Belém Ferry' });

    expect(server.database.tours.map(({ name }) => name)).toEqual(['Sintra Palaces', 'Belém Ferry']);
  });

  it('creates one guest, with the edited values', async () => {
    await Promise.allSettled([device.session.tours.createGuest(newGuest, GUEST_VALUES)]);

    await device.session.tours.createGuest(newGuest, { ...GUEST_VALUES, party_size: 4 });

    expect(server.database.guests.map(({ party_size }) => party_size)).toEqual([1, 1, 1, 4]);
  });

  it('completes the deletion of a tour', async () => {
    await Promise.allSettled([device.session.tours.deleteTour(guest.tour_id)]);

    await device.session.tours.deleteTour(guest.tour_id);

    expect(device.session.stores.tourStore.findTour(guest.tour_id)).toBeNull();
  });

  it('completes the deletion of a guest', async () => {
    await Promise.allSettled([device.session.tours.deleteGuest(guest)]);

    await device.session.tours.deleteGuest(guest);

    expect(device.getGuest(guest)).toBeUndefined();
  });
});

it('changes nothing locally while offline', async () => {
  server.setReachable(false);

  await expect(device.session.tours.deleteGuest(guest)).rejects.toMatchObject({
    code: 'network_unavailable',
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

  const deletion = device.session.tours.deleteTour(guest.tour_id);

  await expect(deletion).rejects.toMatchObject({ code: 'tour_has_checked_in_guests' });
  expect(device.getTourView(guest.tour_id).guests).toHaveLength(3);
});
