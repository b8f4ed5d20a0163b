import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { useIsAppActive } from '../ui/useIsAppActive';
import { useClock } from './useClock';
import { useServices } from './useServices';
import { useSession } from './useSession';

/**
 * Syncs while the app is in the foreground, where a network change or a new day restarts the sync.
 * In the background, it only sends the queue.
 */
export function useSyncLifecycle() {
  const { resumeSync, pauseSync } = useSession().sync;
  const { sendPendingActions } = useServices().backgroundSync;
  const isAppActive = useIsAppActive();
  const { today } = useClock();

  useEffect(() => {
    if (!isAppActive) sendPendingActions();
  }, [sendPendingActions, isAppActive]);

  useEffect(() => {
    if (!isAppActive) return undefined;

    resumeSync();
    let previousNetwork = null;
    const subscription = addNetworkStateListener(({ isConnected, type }) => {
      // Android also emits this event when only the signal strength changes.
      const network = `${isConnected} ${type}`;
      if (network === previousNetwork) return;
      previousNetwork = network;
      // Without a network the requests fail at once, which marks the session as offline.
      resumeSync();
    });
    return () => {
      subscription.remove();
      pauseSync();
    };
  }, [resumeSync, pauseSync, isAppActive, today]);
}
