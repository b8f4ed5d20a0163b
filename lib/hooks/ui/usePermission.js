import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';

/**
 * Takes the result of an Expo permission hook, and rereads the permission on every return to the
 * foreground, because the system's settings may have changed it. `permission` is null until it is read.
 */
export function usePermission([permission, requestPermission, getPermission]) {
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) getPermission();
  }, [isAppActive, getPermission]);

  return { permission, requestPermission };
}
