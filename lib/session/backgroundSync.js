import { logError } from '../logging/logger';

/**
 * Sends the queue while the app is not on screen. It uses the one session of `sessionManager`, and so its one
 * sender. `backgroundTask` is the adapter of the system's scheduler.
 */
export function createBackgroundSync({ sessionManager, backgroundTask }) {
  function getActiveSession() {
    const { status, session } = sessionManager.sessionStore.getState();
    return status === 'signed_in' ? session : null;
  }

  function hasPendingActions() {
    return getActiveSession()?.stores.queueStore.getState().actions.length > 0;
  }

  async function updateTaskRegistration() {
    try {
      if (hasPendingActions()) await backgroundTask.registerTask();
      else await backgroundTask.unregisterTask();
    } catch (error) {
      logError('updateTaskRegistration', error);
    }
  }

  /** Runs when the app enters the background, and as the background task, possibly in a new process. */
  async function sendPendingActions() {
    await sessionManager.restoreSession();
    // The system may suspend the app during the request.
    if (hasPendingActions()) await updateTaskRegistration();
    await getActiveSession()?.sync.flushAllActions();
    // Not awaited: iOS ignores the completion of a task that is already unregistered.
    updateTaskRegistration();
  }

  backgroundTask.defineTask(sendPendingActions);
  return { sendPendingActions };
}
