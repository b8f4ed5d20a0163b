import { randomUUID } from 'node:crypto';

import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

const CLOSE_ROUTE = 'POST /tours/{tour_id}/close';
const DELTA_ROUTE = 'GET /tours/{tour_id}/guests';

let server;
let device;
let tour;
let guests;

beforeEach(async () => {
  ({ server, device, tour, guests } = await arrangeCachedTour({ role: 'supervisor' }));
});

function closeTour() {
  return device.session.manifests.closeTour(device.getTourView(tour.id));
}

function reopenTour() {
  return device.session.manifests.reopenTour(device.getTourView(tour.id));
}

describe('closeTour', () => {
  it('shows the manifest from the response alone', async () => {
    server.delayResponses(DELTA_ROUTE, 0, { times: 1 });
    server.dropRequests(DELTA_ROUTE);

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

    await closeTour();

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

  it('does not close when a booked guest was not shown', async () => {
    server.addGuest(tour);

    await expect(closeTour()).rejects.toMatchObject({ code: 'close_summary_changed' });
    expect(tour.status).toBe('open');
  });

  it('does not close while the delta cannot be fetched', async () => {
    server.dropRequests(DELTA_ROUTE);

    await expect(closeTour()).rejects.toMatchObject({ code: 'network_unavailable' });
    expect(tour.status).toBe('open');
  });

  it('sends the cursor of a fresh delta as base_version', async () => {
    const { version } = server.sendRequestAs(server.supervisor, 'PATCH', `/tours/${tour.id}`, {
      capacity: 9,
    });

    await closeTour();

    expect(server.listRequests(CLOSE_ROUTE)).toMatchObject([{ body: { base_version: version } }]);
  });

  it('closes after three tour_changed refusals', async () => {
    server.refuseRequests(CLOSE_ROUTE, 'tour_changed', { times: 3 });

    await closeTour();

    expect(tour.status).toBe('closed');
  });

  it('reports the fourth tour_changed refusal', async () => {
    server.refuseRequests(CLOSE_ROUTE, 'tour_changed', { times: 4 });

    await expect(closeTour()).rejects.toMatchObject({ code: 'tour_changed' });
  });

  it('sends no request once it has reported a timeout', async () => {
    await queueOffline({ server, device }, [guests[0]]);
    server.delayResponses('*', 8000);
    const outcomes = Promise.allSettled([closeTour()]);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcomes).toMatchObject([{ reason: { code: 'request_timed_out' } }]);
    expect(server.listRequests(CLOSE_ROUTE)).toEqual([]);
  });

  it('changes nothing locally while offline', async () => {
    server.setReachable(false);

    await expect(closeTour()).rejects.toMatchObject({ code: 'network_unavailable' });
    expect(device.getTourView(tour.id)).toMatchObject({ tour: { status: 'open' }, totals: { booked: 3 } });
  });

  it('caches the manifest when the response is lost', async () => {
    server.dropResponses(CLOSE_ROUTE);

    await Promise.allSettled([closeTour()]);
    await settleTasks();

    expect(device.getTourView(tour.id).manifest.closed_by_name).toBe('Inês Carvalho');
  });

  it('caches the manifest when another guide closed first', async () => {
    server.closeTour(tour);

    await closeTour();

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
    await reopenTour();

    expect(device.getTourView(tour.id)).toMatchObject({ tour: { status: 'open' }, manifest });
  });

  it('succeeds when another supervisor has already reopened the tour', async () => {
    server.sendRequestAs(server.supervisor, 'POST', `/tours/${tour.id}/reopen`);

    await reopenTour();

    expect(device.getTourView(tour.id).tour.status).toBe('open');
  });

  it('does not reopen with a late change that the user has not seen', async () => {
    server.addLateChange(guests[0]);

    await expect(reopenTour()).rejects.toMatchObject({ code: 'late_changes_added' });
    expect(tour.status).toBe('closed');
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
