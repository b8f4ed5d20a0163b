import { buildGuest, buildPartner, buildStaffUser } from '../../tests/support/builders';
import { createMemoryStorage, failStorageCalls } from '../../tests/support/memoryStorage';
import { buildAction, buildAlert } from '../../tests/support/syncBuilders';
import { createRecordStorage } from '../storage/recordStorage';
import { createQueueStore } from './queueStore';

const QUEUE_KEY = 'queue/user-1';

const storedAction = buildAction(buildGuest(), 'checked_in');
const newAction = buildAction(buildGuest(), 'no_show');
let asyncStorage;
let reportedCodes;
let queueStore;

async function loadStore() {
  const storage = createRecordStorage(asyncStorage, (error) => reportedCodes.push(error.code));
  const account = { user: buildStaffUser({ id: 'user-1' }), partner: buildPartner() };
  const store = createQueueStore({ storage, account, findGuest: () => undefined });
  await store.loadQueue();
  return store;
}

async function readStoredQueue() {
  return (await loadStore()).getState();
}

beforeEach(async () => {
  asyncStorage = createMemoryStorage();
  reportedCodes = [];
  queueStore = await loadStore();
  await queueStore.enqueueAction(() => storedAction);
});

it('keeps an action that is enqueued during a dequeue', async () => {
  await Promise.all([
    queueStore.dequeueActions([storedAction.client_event_id], []),
    queueStore.enqueueAction(() => newAction),
  ]);

  expect((await readStoredQueue()).actions).toEqual([newAction]);
});

it('calls onStored before a microtask that the state change schedules', async () => {
  const calls = [];
  queueStore.subscribe(() => Promise.resolve().then(() => calls.push('render')));

  await queueStore.enqueueAction(
    () => newAction,
    () => calls.push('onStored'),
  );

  expect(calls).toEqual(['onStored', 'render']);
});

it('replaces an action with its alert in one write', async () => {
  const alert = buildAlert();
  const setItem = jest.spyOn(asyncStorage, 'setItem');

  await queueStore.dequeueActions([storedAction.client_event_id], [alert]);

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await readStoredQueue()).toMatchObject({ actions: [], alerts: [alert] });
});

it('removes a stored refusal when a later action for its guest is dequeued', async () => {
  await queueStore.dequeueActions([], [buildAlert({ guest_id: storedAction.payload.guest_id })]);

  await queueStore.dequeueActions([storedAction.client_event_id], []);

  expect((await readStoredQueue()).alerts).toEqual([]);
});

it('keeps the identity of the alerts when a dequeue changes none', async () => {
  const { alerts } = queueStore.getState();

  await queueStore.dequeueActions([storedAction.client_event_id], []);

  expect(queueStore.getState().alerts).toBe(alerts);
});

it('completes a requested write before it closes', async () => {
  queueStore.enqueueAction(() => newAction);

  await queueStore.closeStore();

  expect((await readStoredQueue()).actions).toEqual([storedAction, newAction]);
});

it('refuses an action after it has closed', async () => {
  await queueStore.closeStore();

  await expect(queueStore.enqueueAction(() => newAction)).rejects.toMatchObject({ code: 'session_expired' });
});

describe('after a failed read', () => {
  let restoreStorage;

  beforeEach(async () => {
    restoreStorage = failStorageCalls(asyncStorage, 'getItem');
    queueStore = await loadStore();
  });

  it('refuses an action while the stored queue is unknown', async () => {
    const enqueueResult = queueStore.enqueueAction(() => newAction);

    await expect(enqueueResult).rejects.toMatchObject({ code: 'storage_read_failed' });
  });

  it('appends to the stored queue once it is readable', async () => {
    restoreStorage();

    await queueStore.enqueueAction(() => newAction);

    expect(queueStore.getState().actions).toEqual([storedAction, newAction]);
  });

  it('reports a queue whose key the platform has dropped', async () => {
    await asyncStorage.removeItem(QUEUE_KEY);
    restoreStorage();

    await queueStore.enqueueAction(() => newAction);

    expect(reportedCodes).toEqual(['storage_read_failed', 'queue_corrupt']);
  });
});

describe('with a corrupt record', () => {
  beforeEach(() => asyncStorage.setItem(QUEUE_KEY, '{"truncated'));

  it('moves its text to an archive key', async () => {
    await loadStore();

    const [archiveKey] = await asyncStorage.getAllKeys();
    expect(archiveKey).toMatch(/^corrupt\/\d+\/queue\/user-1$/);
    expect(await asyncStorage.getItem(archiveKey)).toBe('{"truncated');
  });

  it('accepts new actions', async () => {
    queueStore = await loadStore();

    await queueStore.enqueueAction(() => newAction);

    expect((await readStoredQueue()).actions).toEqual([newAction]);
  });

  it('does not overwrite it when the archive cannot be written', async () => {
    failStorageCalls(asyncStorage, 'setItem', 'corrupt/');
    queueStore = await loadStore();

    await Promise.allSettled([queueStore.enqueueAction(() => newAction)]);

    expect(await asyncStorage.getItem(QUEUE_KEY)).toBe('{"truncated');
  });
});
