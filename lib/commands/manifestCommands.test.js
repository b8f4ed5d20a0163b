import { randomUUID } from 'node:crypto';

import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

const CLOSE_ROUTE = 'POST /tours/{tour_id}/close';

let server;
let device;
let tour;
let guests;

beforeEach(async () => {
  ({ server, device, tour, guests } = await arrangeCachedTour({ role: 'supervisor' }));
});

function closeTour(shownGuests = guests) {
  const noShowGuestIds = shownGuests.map((guest) => guest.id);
  return device.session.manifests.closeTour(tour.id, noShowGuestIds);
}

describe('closeTour', () => {
  it('shows the manifest from the response alone', async () => {
    server.dropRequests('GET /tours/{tour_id}/guests');

    await closeTour();

    expect(device.getTourView(tour.id)).toMatchObject({
      tour: { status: 'closed' },
      manifest: { totals: { no_show: 3 } },
    });
  });

  it('fetches the guests that became no-shows', async () => {
    await closeTour();
    await settleTasks();

    expect(device.getTourView(tour.id).totals).toMatchObject({ booked: 0, no_show: 3 });
  });

  it('sends the queue first, so the snapshot includes it', async () => {
    await queueOffline({ server, device }, [guests[0]]);

    await closeTour(guests.slice(1));

    expect(server.database.manifests[0].totals).toMatchObject({ checked_in: 1, no_show: 2 });
  });

  it('does not close while the tour has a pending action', async () => {
    server.dropRequests('POST /sync');
    await device.changeStatus(guests[0], 'checked_in');

    await expect(closeTour()).rejects.toMatchObject({ code: 'actions_pending' });
    expect(server.listRequests(CLOSE_ROUTE)).toEqual([]);
  });

  it('closes while only another tour has a pending action', async () => {
    const otherGuest = server.addGuest(server.addTour());
    await device.session.sync.syncAll();
    server.dropRequests('POST /sync');
    await device.changeStatus(otherGuest, 'checked_in');

    await closeTour();

    expect(server.database.manifests).toHaveLength(1);
  });

  it('has the new list when a booked guest was not shown', async () => {
    server.addGuest(tour);
    server.refuseRequests(CLOSE_ROUTE, 'guest_list_changed');

    await expect(closeTour()).rejects.toMatchObject({ code: 'guest_list_changed' });
    expect(device.getTourView(tour.id).totals.booked).toBe(4);
  });

  it('changes nothing locally while offline', async () => {
    server.setReachable(false);

    await expect(closeTour()).rejects.toMatchObject({ code: 'network_unavailable' });
    expect(device.getTourView(tour.id)).toMatchObject({ tour: { status: 'open' }, totals: { booked: 3 } });
  });

  it('ends with the manifest when the response is lost', async () => {
    server.dropResponses(CLOSE_ROUTE);

    await Promise.allSettled([closeTour()]);
    await settleTasks();

    expect(device.getTourView(tour.id).manifest.closed_by_name).toBe('Inês Carvalho');
  });

  it('ends with the manifest when another guide closed first', async () => {
    server.closeTour(tour);
    server.refuseRequests(CLOSE_ROUTE, 'tour_closed');

    await Promise.allSettled([closeTour()]);

    expect(device.getTourView(tour.id).manifest.closed_by_name).toBe('Tiago Melo');
  });
});

describe('on a closed tour', () => {
  let manifest;
  let note;

  beforeEach(async () => {
    manifest = server.closeTour(tour);
    note = { id: randomUUID(), text: 'Boarded late', guest_id: guests[0].id, new_status: 'checked_in' };
    await device.session.sync.refreshTour(tour.id);
  });

  it('reopens the tour and keeps its manifest', async () => {
    await device.session.manifests.reopenTour(tour.id);

    expect(device.getTourView(tour.id)).toMatchObject({ tour: { status: 'open' }, manifest });
  });

  it('succeeds when another supervisor has already reopened the tour', async () => {
    server.sendRequestAs(server.supervisor, 'POST', `/tours/${tour.id}/reopen`);
    server.refuseRequests('POST /tours/{tour_id}/reopen', 'tour_not_closed');

    await device.session.manifests.reopenTour(tour.id);

    expect(device.getTourView(tour.id).tour.status).toBe('open');
  });

  it('applies an override note to the guest and not to the snapshot', async () => {
    await device.session.manifests.createOverrideNote(manifest, note);
    await settleTasks();

    expect(device.getTourView(tour.id)).toMatchObject({
      totals: { checked_in: 1 },
      manifest: { totals: { checked_in: 0 } },
    });
  });

  it('lists a note once when its lost response is retried', async () => {
    server.dropResponses('POST /manifests/{manifest_id}/notes', { times: 1 });
    await Promise.allSettled([device.session.manifests.createOverrideNote(manifest, note)]);

    await device.session.manifests.createOverrideNote(manifest, note);
    await settleTasks();

    expect(device.getTourView(tour.id).notes).toMatchObject([{ text: 'Boarded late' }]);
  });
});
