import { createStore } from 'zustand/vanilla';

import { getCurrentDate } from '../domain/timeZone';
import { createQueueStore } from '../stores/queueStore';
import { createRowListStore } from '../stores/rowListStore';
import { createTourStore } from '../stores/tourStore';

/** Creates the stores of one signed-in user, and loads the queue and the tour cache from `storage`. */
export async function loadSessionStores(storage, account) {
  const tourStore = createTourStore(storage);
  const queueStore = createQueueStore({ storage, account, findGuest: tourStore.findGuest });
  await queueStore.loadQueue();

  const pendingTourIds = queueStore.getState().actions.map((action) => action.payload.tour_id);
  await tourStore.loadTourCache(getCurrentDate(account.partner.time_zone), pendingTourIds);

  return {
    accountStore: createStore(() => account),
    // Mounted screens refetch their own data when syncRevision increases.
    syncStatusStore: createStore(() => ({
      isOnline: true,
      isServerFailing: false,
      hasFailedTask: false,
      syncRevision: 0,
    })),
    queueStore,
    tourStore,
    staffStore: createRowListStore(),
    passkeyStore: createRowListStore(),
  };
}
