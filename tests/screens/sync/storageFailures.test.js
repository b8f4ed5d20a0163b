import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getQueueKey, getTourKey } from '../../../lib/storage/recordKeys';
import {
  arrangeOpenTour,
  checkInOffline,
  openStatusSheet,
  renderTourOverview,
} from '../../support/checkInScenario';
import { advanceTime } from '../../support/deviceEvents';
import { failStorageCalls } from '../../support/memoryStorage';
import { fillField, pressButton } from '../../support/userActions';

const STORAGE_FULL_MESSAGE = /^This phone’s storage is full/;

let server, tour, restartApp, restoreStorage;

beforeEach(async () => {
  ({ server, tour } = arrangeOpenTour());
  ({ restartApp } = await renderTourOverview(server, tour));
  await checkInOffline(server, 'José Díaz');
  await advanceTime(1000);
});

describe('full storage', () => {
  beforeEach(() => {
    restoreStorage = failStorageCalls(AsyncStorage, 'setItem');
  });
  afterEach(() => restoreStorage());

  it('refuses a check-in and says why', async () => {
    await pressButton('Check in Mei Chen');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Check in Mei Chen')).toBeOnTheScreen();
  });

  it('keeps the typed reason of a refused rejection', async () => {
    await openStatusSheet('José Díaz');
    await pressButton('Rejected');
    await fillField('Reason', 'Voucher already used');

    await pressButton('Reject guest');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Voucher already used');
  });

  it('shows the storage error after a restart', async () => {
    server.setReachable(true);

    await restartApp();

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('unreadable queue', () => {
  beforeEach(async () => {
    restoreStorage = failStorageCalls(AsyncStorage, 'getItem', getQueueKey(server.guide.id));
    await restartApp();
  });
  afterEach(() => restoreStorage());

  it('shows the read error', () => {
    expect(screen.getByText(/^This phone’s storage couldn’t be read/)).toBeOnTheScreen();
  });

  it('has the pending action once the storage is readable again', async () => {
    restoreStorage();

    await restartApp();

    expect(screen.getByText('Offline · 1 to sync')).toBeOnTheScreen();
  });
});

describe('corrupt tour record', () => {
  beforeEach(async () => {
    await AsyncStorage.setItem(getTourKey(tour.id), '{"format_version":');
    await restartApp();
  });

  it('shows the corruption notice', () => {
    expect(screen.getByText(/^Some saved data was damaged/)).toBeOnTheScreen();
  });

  it('removes the notice on Dismiss', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(/^Some saved data was damaged/)).not.toBeOnTheScreen();
  });
});

it('says that unsent changes are lost when the queue is corrupt', async () => {
  await AsyncStorage.setItem(getQueueKey(server.guide.id), '{"format_version":');

  await restartApp();

  expect(screen.getByText(/^Unsent changes on this phone were damaged/)).toBeOnTheScreen();
});
