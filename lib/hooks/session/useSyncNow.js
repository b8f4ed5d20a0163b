import { AppError } from '../../domain/errors';
import { awaitWithTimeout, COMMAND_TIMEOUT_MS } from '../../domain/timeouts';
import { showToast } from '../../feedback/toasts';
import { describeErrorCode } from '../../text/errors';
import { useCommand } from '../ui/useCommand';
import { useSession } from './useSession';

/** A sync that the user asks for. Unlike a background sync, it reports its failure. */
export function useSyncNow() {
  const { stores, sync } = useSession();

  async function syncOrThrow() {
    const [unsentActions] = await Promise.all([sync.flushAllActions(), sync.syncAll()]);
    const { isOnline, isServerFailing, hasFailedTask } = stores.syncStatusStore.getState();
    if (isServerFailing) throw new AppError('service_unavailable', 'isServerFailing is true after syncAll');
    if (!isOnline) throw new AppError('network_unavailable', 'isOnline is false after syncAll');
    if (unsentActions.length > 0)
      throw new AppError('actions_pending', `${unsentActions.length} actions remain`);
    if (hasFailedTask) throw new AppError('sync_incomplete', 'hasFailedTask is true after syncAll');
  }

  const { runCommand, isRunning } = useCommand(() => awaitWithTimeout(syncOrThrow(), COMMAND_TIMEOUT_MS), {
    hasTimeout: false,
    onError: ({ code }) => showToast({ message: describeErrorCode(code), isError: true }),
  });
  return { syncNow: runCommand, isSyncing: isRunning };
}
