import { createPartner } from '../../e2e/support/partner';
import { forwardRequest, runInEnvironment } from './deviceEnvironment';
import { settleSimulation, startSimulation, stopSimulation } from './simulation';
import {
  buildChange,
  buildRejection,
  buildScan,
  CLOSE,
  DROP_REQUESTS,
  DROP_RESPONSES,
  EXPIRE_SESSION,
  FLUSH,
  FLUSH_WITH_LOST_RESPONSE,
  GO_ONLINE,
  RECORD_LATE_CHANGES,
  REFRESH_TOUR,
  REOPEN,
  UNDO,
} from './stepBuilders';
import { runSteps } from './steps';

const MS_PER_HOUR = 3_600_000;

let partner;
let simulation;
// Marta Reis, a guide. Each test starts with her phone offline.
let offlinePhone;
// Inês Carvalho, a supervisor.
let onlinePhone;

function syncOfflinePhone() {
  return runSteps(offlinePhone, [GO_ONLINE, FLUSH, REFRESH_TOUR]);
}

function getStatuses({ device, guests }) {
  return guests.map((guest) => device.getGuest(guest).status);
}

function getAlerts({ device, tour }) {
  return device.queue.alerts.filter((alert) => alert.tour_id === tour.id);
}

beforeAll(async () => {
  partner = await createPartner('Europe/Lisbon');
});

beforeEach(async () => {
  simulation = await startSimulation(partner, { users: [partner.supervisor, partner.guide], guestCount: 3 });
  [onlinePhone, offlinePhone] = simulation.phones;
  await runSteps(offlinePhone, [DROP_REQUESTS]);
});

afterEach(() => stopSimulation(simulation));

describe('lost responses', () => {
  it('applies an action once when the session expires before the replay', async () => {
    await runSteps(offlinePhone, [DROP_RESPONSES, buildScan(), UNDO, FLUSH, EXPIRE_SESSION]);

    const { server } = await settleSimulation(simulation);

    expect(server.events).toMatchObject([{ to_status: 'checked_in' }, { to_status: 'booked' }]);
    expect(simulation.phones.flatMap(getAlerts)).toEqual([]);
  });

  it('does not repeat a check-in that a colleague has set back', async () => {
    await runSteps(offlinePhone, [buildScan(), ...FLUSH_WITH_LOST_RESPONSE]);
    await runSteps(onlinePhone, [REFRESH_TOUR, buildChange('booked'), FLUSH]);

    await syncOfflinePhone();

    expect(getStatuses(offlinePhone)[0]).toBe('booked');
  });
});

describe('conflicts', () => {
  it('writes one event and alerts the later phone when two phones sync one code at once', async () => {
    await Promise.all(simulation.phones.map((phone) => runSteps(phone, [buildScan(), GO_ONLINE, FLUSH])));

    const { events } = await simulation.api.getTourDelta(simulation.tour.id);
    expect(events).toHaveLength(1);
    expect(simulation.phones.flatMap(getAlerts)).toMatchObject([
      { reason: 'duplicate_check_in', other_event: { actor_name: events[0].actor_name } },
    ]);
  });

  it('keeps a check-in and alerts the sender of a later no-show', async () => {
    await runSteps(offlinePhone, [buildChange('no_show')]);
    await runSteps(onlinePhone, [buildScan(), FLUSH]);

    await syncOfflinePhone();

    expect(getStatuses(offlinePhone)[0]).toBe('checked_in');
    expect(getAlerts(offlinePhone)).toMatchObject([{ reason: 'invalid_transition' }]);
  });

  it.each(['checked_in', 'no_show'])(
    'keeps a colleague’s changes when a change to %s was undone',
    async (toStatus) => {
      await runSteps(offlinePhone, [buildChange(toStatus, 0), UNDO, buildChange(toStatus, 1), UNDO]);
      await runSteps(onlinePhone, [buildScan(0), buildRejection('Unpaid', 1), FLUSH]);

      await syncOfflinePhone();

      expect(getStatuses(offlinePhone)).toEqual(['checked_in', 'rejected', 'booked']);
    },
  );

  it('keeps a colleague’s rejection when only the Undo of a check-in was offline', async () => {
    await runSteps(offlinePhone, [GO_ONLINE, buildChange('checked_in'), FLUSH, DROP_REQUESTS, UNDO]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);

    await syncOfflinePhone();

    expect(getStatuses(offlinePhone)[0]).toBe('rejected');
    expect(getAlerts(offlinePhone)).toMatchObject([{ reason: 'guest_changed' }]);
  });

  it('reports both reasons to the sender of a second rejection', async () => {
    await runSteps(offlinePhone, [buildRejection('No ID')]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);

    await syncOfflinePhone();

    expect(getAlerts(offlinePhone)).toMatchObject([
      { reason: 'duplicate_rejection', reject_reason: 'No ID', other_event: { reject_reason: 'Unpaid' } },
    ]);
  });

  it('alerts both users when a check-in replaces an unseen rejection', async () => {
    await runSteps(offlinePhone, [buildChange('checked_in')]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);

    await settleSimulation(simulation);

    expect(getAlerts(onlinePhone)).toMatchObject([
      { reason: 'overwritten', other_event: { actor_name: 'Marta Reis' } },
    ]);
    expect(getAlerts(offlinePhone)).toMatchObject([
      { reason: 'replaced_event', other_event: { actor_name: 'Inês Carvalho', reject_reason: 'Unpaid' } },
    ]);
  });

  it('refuses to delete a guest whose check-in the supervisor has not received', async () => {
    await runSteps(offlinePhone, [buildScan(), GO_ONLINE, FLUSH]);

    const deletion = onlinePhone.device.session.tours.deleteGuest(simulation.guests[0]);

    await expect(deletion).rejects.toMatchObject({ code: 'guest_checked_in' });
  });
});

describe('closing', () => {
  it('lists the offline phone that has opened the tour', async () => {
    const devices = await onlinePhone.device.session.manifests.listTourDevices(simulation.tour.id);

    expect(devices).toMatchObject([{ actor_name: 'Marta Reis' }]);
  });

  it('stops when the closer’s own queued scan is refused', async () => {
    const { device, environment, tour } = offlinePhone;
    await runSteps(offlinePhone, [buildScan()]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);
    const confirmedView = device.getTourView(tour.id);
    await runSteps(offlinePhone, [GO_ONLINE]);

    const close = runInEnvironment(environment, () => device.session.manifests.closeTour(confirmedView));

    await expect(close).rejects.toMatchObject({ code: 'close_summary_changed' });
    expect(device.getTourView(tour.id)).toMatchObject({ tour: { status: 'open' }, totals: { rejected: 1 } });
  });

  it.each([
    ['close', [CLOSE, REOPEN]],
    ['reopen', [CLOSE, REOPEN, CLOSE]],
  ])('answers 409 to a %s request that arrives again after its opposite', async (route, steps) => {
    await runSteps(onlinePhone, steps);
    const exchange = onlinePhone.environment.exchanges.find(({ config }) => config.url.endsWith(route));

    const { status, data } = await forwardRequest(exchange.config);

    expect([status, JSON.parse(data).code]).toEqual([409, 'tour_changed']);
  });
});

describe('scans that sync after the close', () => {
  beforeEach(async () => {
    await runSteps(offlinePhone, [buildScan(0), buildScan(1)]);
    await runSteps(onlinePhone, [buildScan(2), CLOSE]);
    await settleSimulation(simulation);
  });

  it('offers them on every phone', () => {
    const lateScan = { to_status: 'checked_in', method: 'scan', actor_name: 'Marta Reis' };
    const expectedView = { tour: { late_change_count: 2 }, lateChanges: [lateScan, lateScan] };

    const tourViews = simulation.phones.map(({ device, tour }) => device.getTourView(tour.id));

    expect(tourViews).toMatchObject([expectedView, expectedView]);
  });

  it('records them all in one action, which clears their alerts', async () => {
    await runSteps(onlinePhone, [RECORD_LATE_CHANGES]);

    const { statuses } = await settleSimulation(simulation);

    expect(statuses).toEqual(['checked_in', 'checked_in', 'checked_in']);
    expect(getAlerts(offlinePhone)).toEqual([]);
  });
});

describe('sequences that sync after the close', () => {
  const firstSteps = [buildScan(0), buildScan(1), buildChange('booked', 2)];
  const lastSteps = [buildRejection('Unpaid', 0), buildChange('booked', 1), buildScan(2)];

  it.each([
    ['in one batch', [...firstSteps, ...lastSteps]],
    ['around a lost response', [...firstSteps, ...FLUSH_WITH_LOST_RESPONSE, ...lastSteps]],
  ])('records each guest’s last change, and leaves no alert, when sent %s', async (_description, steps) => {
    await runSteps(onlinePhone, [buildScan(2), FLUSH]);
    await runSteps(offlinePhone, [GO_ONLINE, REFRESH_TOUR, DROP_REQUESTS]);
    await runSteps(onlinePhone, [CLOSE]);
    await runSteps(offlinePhone, steps);
    await syncOfflinePhone();

    await runSteps(offlinePhone, [RECORD_LATE_CHANGES]);

    expect(getStatuses(offlinePhone)).toEqual(['rejected', 'no_show', 'checked_in']);
    expect(getAlerts(offlinePhone)).toEqual([]);
  });
});

describe('alerts', () => {
  it('keeps the reason of a second rejection when the notice of the first arrives after it', async () => {
    await runSteps(offlinePhone, [buildScan(), GO_ONLINE, FLUSH, DROP_REQUESTS, buildRejection('No ID')]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);
    await syncOfflinePhone();

    await offlinePhone.device.session.sync.syncAll();

    expect(getAlerts(offlinePhone)).toMatchObject([
      { reason: 'duplicate_rejection', reject_reason: 'No ID' },
    ]);
  });

  it('clears the alert of a refused scan when a colleague checks the guest in', async () => {
    await runSteps(offlinePhone, [buildScan()]);
    await runSteps(onlinePhone, [buildRejection('Unpaid'), FLUSH]);
    await settleSimulation(simulation);

    await runSteps(onlinePhone, [buildChange('checked_in')]);

    await settleSimulation(simulation);
    expect([...offlinePhone.shownAlerts]).toContainEqual(
      expect.objectContaining({ reason: 'guest_rejected' }),
    );
    expect(getAlerts(offlinePhone)).toEqual([]);
  });

  it('names the first closer when the result arrives after a second close', async () => {
    await runSteps(onlinePhone, [buildScan(), CLOSE]);
    await runSteps(offlinePhone, [buildChange('no_show'), ...FLUSH_WITH_LOST_RESPONSE]);
    await runSteps(onlinePhone, [REOPEN]);
    await partner.secondGuide.api.closeTour(simulation.tour.id);

    await syncOfflinePhone();

    expect(getAlerts(offlinePhone)).toMatchObject([
      { reason: 'tour_closed', closed_by_name: 'Inês Carvalho' },
    ]);
  });
});

it.each([2, -2])(
  'records the true event time for a phone whose clock is off by %i h',
  async (offsetHours) => {
    offlinePhone.environment.clockOffsetMs = offsetHours * MS_PER_HOUR;
    const startTimeMs = Date.now();

    await runSteps(offlinePhone, [buildScan(), GO_ONLINE, FLUSH]);

    const eventTimeMs = Date.parse(offlinePhone.device.getTourView(simulation.tour.id).events[0].at);
    expect(eventTimeMs).toBeGreaterThanOrEqual(startTimeMs);
    expect(eventTimeMs).toBeLessThanOrEqual(Date.now());
  },
);
