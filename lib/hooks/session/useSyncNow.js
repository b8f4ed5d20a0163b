import { showToast } from '../../feedback/toasts';
import { describeErrorCode } from '../../text/errors';
import { useCommand } from '../ui/useCommand';
import { useSession } from './useSession';

/** A sync that the user asks for. Unlike a background sync, it reports its failure. */
export function useSyncNow() {
  const { stores, sync } = useSession();

  const { runCommand, isRunning } = useCommand(async () => {
    await sync.syncAll();
    if (!stores.syncStatusStore.getState().isOnline) {
      showToast({ message: describeErrorCode('network_unavailable'), isError: true });
    }
  });
  return { syncNow: runCommand, isSyncing: isRunning };
}
