import { useStore } from 'zustand';

import { describeInactiveQueue } from '../../text/inactiveQueues';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

/** The queues of signed-out users, as `{ key, owner, actionCount }`. `tourId` limits them to one tour. */
export function useInactiveQueues(tourId) {
  const queues = useStore(useServices().sessionManager.sessionStore, (state) => state.inactiveQueues);
  return queues
    .map(({ key, owner, actionTourIds }) => ({
      key,
      owner,
      actionCount: actionTourIds.filter((id) => !tourId || id === tourId).length,
    }))
    .filter(({ actionCount }) => actionCount > 0);
}

/** One `{ key, icon, title, message }` per result of useInactiveQueues. */
export function useInactiveQueueWarnings(tourId) {
  // The partner of the current session or, on Sign-in, of the last one.
  const [partnerCode] = usePreference('partnerCode');

  return useInactiveQueues(tourId).map(({ key, owner, actionCount }) => ({
    key,
    icon: 'cloud-upload',
    ...describeInactiveQueue({ owner, actionCount, partnerCode }),
  }));
}
