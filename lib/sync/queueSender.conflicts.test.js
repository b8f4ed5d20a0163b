import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';

/** Queues `toStatus` offline, calls `changeServer(scenario)`, and then sends the action. */
async function syncLateAction(toStatus, changeServer) {
  const scenario = await arrangeCachedTour();
  await queueOffline(scenario, [scenario.guest], toStatus);
  changeServer(scenario);
  await scenario.device.session.sync.flushAllActions();
  await settleTasks();
  return scenario;
}

function checkInGuest({ server, guest }) {
  server.changeGuestStatus(guest, 'checked_in');
}

function closeTour({ server, tour }) {
  server.closeTour(tour);
}

function deleteGuest({ server, guest }) {
  server.sendRequestAs(server.supervisor, 'DELETE', `/guests/${guest.id}`);
}

function deleteTour({ server, tour }) {
  server.sendRequestAs(server.supervisor, 'DELETE', `/tours/${tour.id}`);
}

it.each([
  ['no_show', checkInGuest, 'invalid_transition'],
  ['checked_in', checkInGuest, 'duplicate_check_in'],
  ['checked_in', closeTour, 'tour_closed'],
  ['checked_in', deleteGuest, 'guest_not_found'],
  ['checked_in', deleteTour, 'guest_not_found'],
])('replaces a %s action after %p with the alert %s', async (toStatus, changeServer, reason) => {
  const { device } = await syncLateAction(toStatus, changeServer);

  expect(device.queue).toMatchObject({ actions: [], alerts: [{ reason, guest_name: 'Ana de la Cruz' }] });
});

it('reverts the guest of a rejected action to the server’s status', async () => {
  const { device, guest } = await syncLateAction('no_show', checkInGuest);

  expect(device.getGuest(guest).status).toBe('checked_in');
});

it('fetches the manifest after a tour_closed rejection', async () => {
  const { device, tour } = await syncLateAction('checked_in', closeTour);

  expect(device.getTourView(tour.id).manifest.closed_by_name).toBe('Tiago Melo');
});

it('removes a deleted guest from the tour cache without a delta', async () => {
  const { device, guest } = await syncLateAction('checked_in', (scenario) => {
    scenario.server.dropRequests('GET /tours/{tour_id}/guests');
    deleteGuest(scenario);
  });

  expect(device.getGuest(guest)).toBeUndefined();
});

it('dequeues a replayed check-in without an alert when its guest has been deleted since', async () => {
  const { server, device, guest } = await syncLateAction('checked_in', ({ server }) =>
    server.dropResponses('POST /sync', { times: 1 }),
  );
  deleteGuest({ server, guest });

  await device.session.sync.flushAllActions();

  expect(device.queue).toMatchObject({ actions: [], alerts: [] });
});

it('keeps an alert through a restart', async () => {
  const { device } = await syncLateAction('checked_in', closeTour);

  await device.restartApp();

  expect(device.queue.alerts).toHaveLength(1);
});

it('does not restore a dismissed alert at a restart', async () => {
  const { device } = await syncLateAction('checked_in', closeTour);

  await device.session.sync.dismissAlerts([device.queue.alerts[0].id]);
  await device.restartApp();

  expect(device.queue.alerts).toEqual([]);
});

it('keeps the first closer’s name in an alert when the tour is closed again', async () => {
  const { server, device, tour } = await syncLateAction('checked_in', closeTour);
  server.sendRequestAs(server.supervisor, 'POST', `/tours/${tour.id}/reopen`);
  server.sendRequestAs(server.supervisor, 'POST', `/tours/${tour.id}/close`);

  await device.session.sync.syncAll();

  expect(device.queue.alerts).toMatchObject([{ closed_by_name: 'Tiago Melo' }]);
});

it('turns a sequence that the server refuses as invalid into one alert', async () => {
  const scenario = await arrangeCachedTour();
  const { server, device, guests } = scenario;
  await queueOffline(scenario, guests.slice(0, 2), 'no_show');
  await queueOffline(scenario, [guests[0]], 'checked_in');
  server.refuseRequests('POST /sync', 'invalid_input', { times: 2 });

  await device.session.sync.flushAllActions();

  expect(device.queue.alerts).toMatchObject([{ guest_id: guests[0].id, to_status: 'checked_in' }]);
});
