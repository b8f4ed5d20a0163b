import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../../lib/api/client';
import { buildPendingAction } from '../../../lib/domain/pendingActions';
import { buildGuest, NOW, TODAY } from '../builders';
import { createFakeServer } from '.';

const API_URL = 'https://api.example.com';

let server;
let api;
let tour;
let guest;

function buildAction(toStatus) {
  const change = { kind: 'manual', toStatus };
  return buildPendingAction({
    clientEventId: randomUUID(),
    createdAt: NOW,
    guest,
    change,
    pendingActions: [],
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer({ time_zone: 'America/Los_Angeles' });
  tour = server.addTour({ capacity: 2 });
  guest = server.addGuest(tour);
  const { username, password } = server.supervisor;
  const credentials = { partner_code: server.partner.code, username, password, device_id: randomUUID() };
  const { token } = await createApiClient({ apiUrl: API_URL }).auth.signInWithPassword(credentials);
  api = createApiClient({ apiUrl: API_URL, token });
});

describe('faults', () => {
  it('does not apply a dropped request', async () => {
    server.dropRequests('POST /sync');

    await expect(api.sync.syncActions([buildAction('checked_in')])).rejects.toThrow('Network Error');

    expect(guest.status).toBe('booked');
  });

  it('applies a request whose response is dropped', async () => {
    server.dropResponses('POST /sync');

    await expect(api.sync.syncActions([buildAction('checked_in')])).rejects.toThrow('Network Error');

    expect(guest.status).toBe('checked_in');
  });

  it('refuses only the given number of requests', async () => {
    server.refuseRequests('*', 'service_unavailable', { times: 1 });

    await expect(api.tours.listTours(TODAY)).rejects.toMatchObject({ code: 'service_unavailable' });

    expect(await api.tours.listTours(TODAY)).toHaveLength(1);
  });

  it('times out a read that is delayed beyond its timeout', async () => {
    server.delayResponses('GET /tours', 60_000);
    const outcome = api.tours.listTours(TODAY).catch((error) => error.message);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toContain('timeout of 10000ms exceeded');
  });
});

describe('routes', () => {
  it('writes one event for a replayed action', async () => {
    const action = buildAction('checked_in');

    await api.sync.syncActions([action, buildAction('booked')]);
    await api.sync.syncActions([action]);

    expect(server.database.events.map((event) => event.to_status)).toEqual(['checked_in', 'booked']);
  });

  it('stores a conflict notice for the user whose change is overwritten', async () => {
    const staleGuest = { ...guest };
    await api.sync.syncActions([buildAction('no_show')]);

    server.changeGuestStatus(staleGuest, 'checked_in');

    expect(await api.sync.listConflictNotices()).toMatchObject([
      { overwritten_status: 'no_show', actor_name: 'Tiago Melo' },
    ]);
  });

  it('reports a deleted guest in the delta', async () => {
    const cursor = tour.version;

    await api.guests.deleteGuest(guest.id);

    expect(await api.tours.getTourDelta(tour.id, cursor)).toMatchObject({
      guests: [],
      deleted_guest_ids: [guest.id],
    });
  });

  it('converts departure_time from the time zone of the partner', async () => {
    const updatedTour = await api.tours.updateTour(tour.id, { departure_time: '08:42' });

    expect(updatedTour.departure_at).toBe('2027-01-08T16:42:00.000Z');
  });

  it('refuses a guest above the capacity', async () => {
    const { id, full_name, qr_token } = buildGuest();

    const response = api.guests.createGuest({ id, tour_id: tour.id, full_name, qr_token, party_size: 2 });

    await expect(response).rejects.toMatchObject({ code: 'capacity_exceeded', field: 'party_size' });
  });

  it('keeps the snapshot when an override note changes a guest', async () => {
    const manifest = server.closeTour(tour);

    await api.manifests.createOverrideNote(manifest.id, {
      id: randomUUID(),
      text: 'Joined at the first stop',
      guest_id: guest.id,
      new_status: 'checked_in',
    });

    expect(await api.tours.getTourDelta(tour.id)).toMatchObject({
      guests: [{ status: 'checked_in' }],
      manifest: { guests: [{ status: 'no_show' }] },
    });
  });

  it('activates an invited user with its invitation code', async () => {
    await api.staff.createInvitation(server.guide.id);

    const { user } = await api.auth.activateAccount({
      partner_code: server.partner.code,
      username: 'marta',
      invitation_code: server.guide.invitationCode,
      password: randomUUID(),
      device_id: randomUUID(),
    });

    expect(user.display_name).toBe('Marta Reis');
  });

  it('signs in the user who enrolled a passkey', async () => {
    const { challenge_id } = await api.auth.createEnrollmentChallenge();
    const credential = { id: 'credential-1' };
    await api.auth.createPasskey({ challenge_id, credential, name: 'iPhone' });

    const { user } = await api.auth.signInWithPasskey({ challenge_id, credential, device_id: randomUUID() });

    expect(user.display_name).toBe('Inês Carvalho');
  });
});
