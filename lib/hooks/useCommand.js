import { useRef, useState } from 'react';

import { assertAppError } from '../domain/errors';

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
      assertAppError(commandError);
      setError(commandError);
      onError?.(commandError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runCommand, isRunning, error };
}
