import { useState } from 'react';

import { useCommand } from '../ui/useCommand';
import { useServices } from './useServices';
import { useSession } from './useSession';

const FLUSH_TIMEOUT_MS = 3000;

/** Signs out after an attempt to flush the queue. Pending actions that remain set `isConfirming` instead. */
export function useSignOut() {
  const { signOut } = useServices().sessionManager;
  const { stores, sync } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function flushWithTimeout() {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
    });
    await Promise.race([sync.flushAllActions(), timeout]);
    clearTimeout(timer);
  }

  const { runCommand: requestSignOut, isRunning } = useCommand(async () => {
    await flushWithTimeout();
    if (stores.queueStore.getState().actions.length === 0) await signOut();
    else setIsConfirming(true);
  });

  return {
    requestSignOut,
    isRunning,
    isConfirming,
    confirmSignOut: signOut,
    cancelSignOut: () => setIsConfirming(false),
  };
}
