import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { assertAppError } from '../domain/errors';
import { useCommand } from './useCommand';
import { useSession } from './useSession';

/**
 * Calls `refreshResource(key)` on mount, when `key` changes, and at every full sync.
 * `isRetrying` is true only for `retryRefresh`, so a background refresh shows no spinner.
 */
export function useRefresh(refreshResource, key) {
  const syncRevision = useStore(useSession().syncStatusStore, (status) => status.syncRevision);
  const latestKeyRef = useRef(key);
  const [failure, setFailure] = useState(null);

  const runRefresh = useCallback(() => {
    latestKeyRef.current = key;
    function storeOutcome(error) {
      if (error) assertAppError(error);
      if (latestKeyRef.current === key) setFailure(error && { key, error });
    }
    return refreshResource(key).then(() => storeOutcome(null), storeOutcome);
  }, [refreshResource, key]);

  useEffect(() => {
    runRefresh();
  }, [runRefresh, syncRevision]);

  const { runCommand: retryRefresh, isRunning: isRetrying } = useCommand(runRefresh);
  return { error: failure && failure.key === key ? failure.error : null, retryRefresh, isRetrying };
}
