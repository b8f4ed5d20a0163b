import { spyOnErrorLog } from '../../tests/support/errorLog';
import { getForegroundPermissionsAsync } from '../../tests/support/mocks/expoLocation';
import { arrangeCachedTour, queueOffline, settleTasks } from '../../tests/support/syncScenario';
import { createServices } from './services';

let server;
let device;
let tour;
let guest;
let backgroundTask;

beforeEach(async () => {
  ({ server, device, tour, guest } = await arrangeCachedTour());
  ({ backgroundTask } = device.adapters);
  await queueOffline({ server, device }, [guest]);
});

/** The system starts a process for the task. No screen mounts, so only the task restores the session. */
async function startHeadlessApp() {
  await device.stopApp();
  device.services = createServices(device.adapters, device.asyncStorage);
}

describe('when the app enters the background', () => {
  it('leaves the task registered while the server is unreachable', async () => {
    server.setReachable(false);

    await device.services.backgroundSync.sendPendingActions();

    expect(backgroundTask.isRegistered).toBe(true);
  });

  it('registers the task before the response arrives', async () => {
    server.delayResponses('POST /sync', 5000);

    device.services.backgroundSync.sendPendingActions();
    await settleTasks();

    expect(backgroundTask.isRegistered).toBe(true);
  });

  it('sends the queue even if the system refuses the task', async () => {
    spyOnErrorLog();
    jest.spyOn(backgroundTask, 'registerTask').mockRejectedValue(new Error('Task request not permitted'));

    await device.services.backgroundSync.sendPendingActions();

    expect(guest.status).toBe('checked_in');
  });
});

describe('the background task', () => {
  beforeEach(() => backgroundTask.registerTask());

  it('sends the stored queue from a new process', async () => {
    await startHeadlessApp();

    await backgroundTask.runTask();

    expect(guest.status).toBe('checked_in');
  });

  it('is unregistered once the queue is empty', async () => {
    await backgroundTask.runTask();

    expect(backgroundTask.isRegistered).toBe(false);
  });

  it('sends one request when the app opens at the same time', async () => {
    await startHeadlessApp();

    await Promise.all([
      backgroundTask.runTask(),
      device.services.sessionManager.restoreSession().then(() => device.session.sync.syncAll()),
    ]);

    expect(server.listRequests('POST /sync')).toHaveLength(1);
  });

  it('requests no position', async () => {
    await device.services.preferencesStore.setLocationEnabled(server.guide.id, true);

    await backgroundTask.runTask();

    expect(getForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('stores the alert of a refused action for the next start', async () => {
    server.closeTour(tour);
    await startHeadlessApp();

    await backgroundTask.runTask();
    await device.restartApp();

    expect(device.queue.alerts).toMatchObject([{ reason: 'tour_closed' }]);
  });

  it('sends nothing after sign-out', async () => {
    await device.services.sessionManager.signOut();

    await backgroundTask.runTask();

    expect(server.listRequests('POST /sync')).toEqual([]);
  });
});
