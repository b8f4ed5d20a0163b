import { useEffect } from 'react';

import { useSession } from '../session/useSession';

/** Has the server push each change to the tours `tourIds` while the component is mounted. */
export function useTourSubscription(tourIds) {
  const { subscribeToTours } = useSession().sync;
  // A string, so that a new array of the same ids does not subscribe again.
  const joinedIds = tourIds.join();

  useEffect(
    () => (joinedIds ? subscribeToTours(joinedIds.split(',')) : undefined),
    [subscribeToTours, joinedIds],
  );
}
