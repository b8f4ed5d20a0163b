import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useCommand } from '../ui/useCommand';

/**
 * Sends a write that has no fields to merge into an earlier attempt, and has the state that DiscardGuard reads.
 * Its input must not change while it `isLocked`, so that a retry repeats the request that may have arrived.
 */
export function useFixedRequest(sendRequest, onSuccess) {
  const [save, setSave] = useState(null);
  const { runCommand, isRunning, mayBeSaved, error, clearError } = useCommand(sendRequest, {
    onSuccess: (result) => setSave({ result }),
  });

  // An effect runs after the discard guard is off, and never for a screen that the user has already left.
  const handleSuccess = useLatestCallback(onSuccess);
  useEffect(() => {
    if (save) handleSuccess(save.result);
  }, [save, handleSuccess]);

  const unsavedStatus = mayBeSaved ? 'unconfirmed' : 'unsaved';
  return {
    submitRequest: runCommand,
    submitError: error,
    clearSubmitError: () => clearError(error?.code),
    isSubmitting: isRunning && !save,
    isLocked: isRunning || mayBeSaved || Boolean(save),
    saveStatus: save ? 'saved' : unsavedStatus,
    hasUnsavedChanges: mayBeSaved,
  };
}
