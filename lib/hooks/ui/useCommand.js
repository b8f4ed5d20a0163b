import { useRef, useState } from 'react';

import { rethrowUnexpectedError } from '../../domain/errors';
import { logError } from '../../logging/logger';

/** Tracks an asynchronous user command. A call made while one is running is ignored. */
export function useCommand(executeCommand, { onError } = {}) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runCommand(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await executeCommand(...parameters);
    } catch (commandError) {
      logError('userCommand', commandError);
      rethrowUnexpectedError(commandError);
      setError(commandError);
      onError?.(commandError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runCommand, isRunning, error };
}
