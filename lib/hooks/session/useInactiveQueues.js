import { useStore } from 'zustand';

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
