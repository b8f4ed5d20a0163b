import { buildConflictNotice, NOW } from '../../tests/support/builders';
import { arrangeCachedTour, settleTasks } from '../../tests/support/syncScenario';

let server;
let device;

beforeEach(async () => {
  const scenario = await arrangeCachedTour();
  ({ server, device } = scenario);
  device.session.sync.resumeSync();
  await device.changeStatus(scenario.guest, 'no_show');
  await settleTasks();
  server.changeGuestStatus(scenario.guest, 'checked_in');
  server.addConflictNotice(
    buildConflictNotice(scenario.guest, { overwritten_status: 'no_show', to_status: 'checked_in' }),
  );
  await settleTasks();
});

async function dismissAlert() {
  await device.session.sync.dismissAlerts([device.queue.alerts[0].id]);
  await settleTasks();
}

it('alerts the user whose change another phone has overwritten', () => {
  expect(device.queue.alerts).toMatchObject([
    {
      reason: 'overwritten',
      guest_name: 'Ana de la Cruz',
      to_status: 'no_show',
      other_event: { actor_name: 'Tiago Melo', to_status: 'checked_in', at: NOW },
    },
  ]);
});

it('adds no second alert when the notice is fetched again', async () => {
  await device.session.sync.syncAll();

  expect(device.queue.alerts).toHaveLength(1);
});

it('clears the alert when the guest gets the chosen status', async () => {
  server.changeGuestStatus(server.database.guests[0], 'no_show');
  await settleTasks();

  expect(device.queue.alerts).toEqual([]);
});

it('deletes a notice that a newer one has replaced', async () => {
  const [guest] = server.database.guests;
  server.changeGuestStatus(guest, 'rejected');

  server.addConflictNotice(buildConflictNotice(guest));
  await settleTasks();

  expect(server.database.conflictNotices).toMatchObject([{ to_status: 'rejected' }]);
});

it('deletes a dismissed notice on the server', async () => {
  await dismissAlert();

  expect(server.database.conflictNotices).toEqual([]);
});

it('does not show a dismissed notice again while its deletion fails', async () => {
  server.dropRequests('DELETE /conflict-notices/{notice_id}');
  await dismissAlert();

  await device.session.sync.syncAll();

  expect(device.queue.alerts).toEqual([]);
});

it('deletes a notice that was dismissed offline before a restart', async () => {
  server.setReachable(false);
  await dismissAlert();
  await device.restartApp();
  server.setReachable(true);

  await device.session.sync.syncAll();

  expect(server.database.conflictNotices).toEqual([]);
});

it('removes a dismissed id once the server no longer lists it', async () => {
  await dismissAlert();

  await device.session.sync.syncAll();

  expect(device.queue.dismissedNoticeIds).toEqual([]);
});
