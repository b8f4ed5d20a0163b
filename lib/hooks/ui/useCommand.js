import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  AppError,
  isEarlierSaveDisproved,
  isSaveUnconfirmed,
  rethrowUnexpectedError,
  UnconfirmedSaveError,
} from '../../domain/errors';
import { awaitWithTimeout, COMMAND_TIMEOUT_MS } from '../../domain/timeouts';
import { logError } from '../../logging/logger';
import { useSaveLookup } from './useSaveLookup';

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

/** A server failure keeps its own message, which is still true. */
function convertToMissingSave(error) {
  if (error?.code !== 'save_unconfirmed') return error;
  return new AppError('save_missing', 'the lookup found no write', { cause: error });
}

/**
 * Tracks an asynchronous user command. A call made while one is running is ignored.
 * After an unconfirmed save it polls the server while the screen is focused, so `onSuccess(result, { isLate })`
 * can follow `onError`. `mayBeSaved` is true until the outcome of that save is known, even if a retry fails.
 * `hasTimeout` is false for a command that waits for a system prompt.
 */
export function useCommand(executeCommand, { hasTimeout = true, onSuccess, onError } = {}) {
  const isRunningRef = useRef(false);
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const saveLookup = useSaveLookup({ onOutcome: handleLateOutcome, onMissing: handleMissingSave });
  const handleSuccess = useLatestCallback((result, isLate) => {
    clearUnconfirmedSave();
    onSuccess?.(result, { isLate });
  });

  function clearUnconfirmedSave() {
    saveLookup.stopLookup();
    setMayBeSaved(false);
  }

  function handleError(commandError) {
    logError('userCommand', commandError);
    rethrowUnexpectedError(commandError);
    setError(commandError);
    if (isSaveUnconfirmed(commandError)) setMayBeSaved(true);
    if (isEarlierSaveDisproved(commandError)) clearUnconfirmedSave();
    onError?.(commandError);
  }

  function handleLateOutcome(outcome) {
    clearUnconfirmedSave();
    setError(null);
    if (outcome.error) handleError(outcome.error);
    else handleSuccess(outcome.result, true);
  }

  function handleMissingSave() {
    setMayBeSaved(false);
    setError(convertToMissingSave);
  }

  async function runCommand(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    saveLookup.pauseLookup();
    setIsRunning(true);
    setError(null);
    try {
      const execution = Promise.resolve(executeCommand(...parameters));
      handleSuccess(await (hasTimeout ? applyCommandTimeout(execution) : execution), false);
    } catch (commandError) {
      handleError(commandError);
      if (commandError instanceof UnconfirmedSaveError) saveLookup.startLookup(commandError.confirmSave);
      // The refusal of a retry does not show whether the earlier request was applied.
      else saveLookup.resumeLookup();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  function clearError(code) {
    setError((currentError) => (currentError?.code === code ? null : currentError));
  }

  return { runCommand, isRunning, mayBeSaved, error, clearError };
}
