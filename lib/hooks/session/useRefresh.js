import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { rethrowUnexpectedError } from '../../domain/errors';
import { logError } from '../../logging/logger';
import { useCommand } from '../ui/useCommand';
import { useSession } from './useSession';

/**
 * Calls `refreshResource(key)` on mount, when `key` changes, and at every full sync.
 * `isRetrying` is true only for `retryRefresh`, so a background refresh shows no spinner.
 */
export function useRefresh(refreshResource, key) {
  const syncRevision = useStore(useSession().stores.syncStatusStore, (status) => status.syncRevision);
  // null in the first render, so that the cached data's first frame does not wait for the request's setup.
  const deferredRevision = useDeferredValue(syncRevision, null);
  const latestKeyRef = useRef(key);
  const [failure, setFailure] = useState(null);

  const runRefresh = useCallback(() => {
    latestKeyRef.current = key;
    function clearFailure() {
      if (latestKeyRef.current === key) setFailure(null);
    }
    function recordFailure(error) {
      logError('refreshResource', error);
      rethrowUnexpectedError(error);
      if (latestKeyRef.current === key) setFailure({ key, error });
    }
    return refreshResource(key).then(clearFailure, recordFailure);
  }, [refreshResource, key]);

  useEffect(() => {
    if (deferredRevision !== null) runRefresh();
  }, [runRefresh, deferredRevision]);

  const { runCommand, isRunning: isRetrying } = useCommand(runRefresh);
  const retryRefresh = useLatestCallback(runCommand);
  const error = failure && failure.key === key ? failure.error : null;
  return useMemo(() => ({ error, retryRefresh, isRetrying }), [error, retryRefresh, isRetrying]);
}
