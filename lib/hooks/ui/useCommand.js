import { useNavigation } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { rethrowUnexpectedError, UnconfirmedSaveError } from '../../domain/errors';
import { awaitWithTimeout, COMMAND_TIMEOUT_MS } from '../../domain/timeouts';
import { logError } from '../../logging/logger';

const CONFIRMATION_INTERVAL_MS = 3000;

/** A command that times out may have a write in flight, so its own `{ result }` or `{ error }` is polled. */
function applyCommandTimeout(execution) {
  const confirmSave = () =>
    execution.then(
      (result) => ({ result }),
      (error) => (error instanceof UnconfirmedSaveError ? error.confirmSave() : { error }),
    );
  return awaitWithTimeout(execution, COMMAND_TIMEOUT_MS, 'command_timed_out').catch((error) => {
    if (error.code !== 'command_timed_out') throw error;
    throw new UnconfirmedSaveError('save_unconfirmed', error, confirmSave);
  });
}

/**
 * Tracks an asynchronous user command. A call made while one is running is ignored.
 * After an unconfirmed save it polls the server while the screen is focused, so `onSuccess(result, { isLate })`
 * can follow `onError`. `hasTimeout` is false for a command that waits for a system prompt.
 */
export function useCommand(executeCommand, { hasTimeout = true, onSuccess, onError } = {}) {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const runCountRef = useRef(0);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const handleSuccess = useLatestCallback((result, isLate) => onSuccess?.(result, { isLate }));

  function handleError(commandError) {
    logError('userCommand', commandError);
    rethrowUnexpectedError(commandError);
    setError(commandError);
    onError?.(commandError);
  }

  // Not an effect: the delta that confirms a deletion unmounts the component that requested it.
  async function pollForSave(confirmSave) {
    const runCount = runCountRef.current;
    const isAwaited = () => runCount === runCountRef.current && navigation.isFocused();
    let outcome = null;
    while (!outcome && isAwaited()) {
      await new Promise((resolve) => setTimeout(resolve, CONFIRMATION_INTERVAL_MS));
      outcome = isAwaited() && (await confirmSave());
    }
    if (!outcome || !isAwaited()) return;
    setError(null);
    if (outcome.error) handleError(outcome.error);
    else handleSuccess(outcome.result, true);
  }

  async function runCommand(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    runCountRef.current += 1;
    setIsRunning(true);
    setError(null);
    try {
      const execution = Promise.resolve(executeCommand(...parameters));
      handleSuccess(await (hasTimeout ? applyCommandTimeout(execution) : execution), false);
    } catch (commandError) {
      handleError(commandError);
      if (commandError instanceof UnconfirmedSaveError) pollForSave(commandError.confirmSave);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  function clearError(code) {
    setError((currentError) => (currentError?.code === code ? null : currentError));
  }

  return { runCommand, isRunning, error, clearError };
}
