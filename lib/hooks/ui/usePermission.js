import { useEffect } from 'react';

import { logError } from '../../logging/logger';
import { useIsAppActive } from './useIsAppActive';

/**
 * Takes the result of an Expo permission hook, and rereads the permission on every return to the
 * foreground, because the system's settings may have changed it. `permission` is null until it is read.
 */
export function usePermission([permission, promptForPermission, getPermission]) {
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) getPermission().catch((error) => logError('getPermission', error));
  }, [isAppActive, getPermission]);

  /** Resolves to whether the permission is granted. */
  async function requestPermission() {
    try {
      return (await promptForPermission()).granted;
    } catch (error) {
      logError('requestPermission', error);
      return false;
    }
  }

  return { permission, requestPermission };
}
