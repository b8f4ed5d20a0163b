import { createMemoryStorage, failStorageCalls } from '../../tests/support/memoryStorage';
import { createRecordStorage } from '../storage/recordStorage';
import { createPreferencesStore } from './preferencesStore';

async function loadStore(asyncStorage) {
  const preferencesStore = createPreferencesStore(createRecordStorage(asyncStorage, jest.fn()));
  await preferencesStore.loadPreferences();
  return preferencesStore;
}

it('starts with the system theme and location stamps off', async () => {
  const preferencesStore = await loadStore(createMemoryStorage());

  expect(preferencesStore.getState()).toMatchObject({ themeMode: 'system', locationUserIds: [] });
});

it('keeps the location choice of one user when another turns theirs off', async () => {
  const preferencesStore = await loadStore(createMemoryStorage());
  await preferencesStore.setLocationEnabled('user-1', true);
  await preferencesStore.setLocationEnabled('user-2', true);

  await preferencesStore.setLocationEnabled('user-2', false);

  expect(preferencesStore.getState().locationUserIds).toEqual(['user-1']);
});

describe('with a stored choice', () => {
  let asyncStorage;
  let deviceId;

  beforeEach(async () => {
    asyncStorage = createMemoryStorage();
    const preferencesStore = await loadStore(asyncStorage);
    await preferencesStore.updatePreferences({ themeMode: 'dark' });
    ({ deviceId } = preferencesStore.getState());
  });

  it('restores it with the same device id', async () => {
    const preferencesStore = await loadStore(asyncStorage);

    expect(preferencesStore.getState()).toMatchObject({ themeMode: 'dark', deviceId });
  });

  it('does not replace it after a failed read', async () => {
    const restoreStorage = failStorageCalls(asyncStorage, 'getItem');
    await loadStore(asyncStorage);
    restoreStorage();

    const preferencesStore = await loadStore(asyncStorage);

    expect(preferencesStore.getState()).toMatchObject({ themeMode: 'dark', deviceId });
  });
});
