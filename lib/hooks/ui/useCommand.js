import { useNavigation } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  AppError,
  isEarlierSaveDisproved,
  isSaveUnconfirmed,
  rethrowUnexpectedError,
  UnconfirmedSaveError,
} from '../../domain/errors';
import { awaitWithTimeout, COMMAND_TIMEOUT_MS, SERVER_DEADLINE_MS } from '../../domain/timeouts';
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
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const runCountRef = useRef(0);
  const confirmSaveRef = useRef(null);
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const handleSuccess = useLatestCallback((result, isLate) => {
    clearUnconfirmedSave();
    onSuccess?.(result, { isLate });
  });

  function clearUnconfirmedSave() {
    confirmSaveRef.current = null;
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

  /**
   * The server may still commit the write until `deadlineMs`, so only a later lookup shows that it is missing.
   * Not an effect: the delta that confirms a deletion unmounts the component that requested it.
   */
  function scheduleLookup({ delayMs, deadlineMs }) {
    const runCount = runCountRef.current;
    const isAwaited = () => runCount === runCountRef.current && navigation.isFocused();

    async function lookUpSave() {
      if (!isAwaited()) return;
      const isPastDeadline = Date.now() >= deadlineMs;
      const outcome = await confirmSaveRef.current();
      if (!isAwaited()) return;
      if (outcome && !outcome.isMissing) {
        handleLateOutcome(outcome);
        return;
      }
      if (outcome && isPastDeadline) {
        setMayBeSaved(false);
        setError(convertToMissingSave);
      }
      scheduleLookup({ delayMs: CONFIRMATION_INTERVAL_MS, deadlineMs });
    }

    setTimeout(lookUpSave, delayMs);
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
      if (commandError instanceof UnconfirmedSaveError) {
        confirmSaveRef.current = commandError.confirmSave;
        scheduleLookup({ delayMs: CONFIRMATION_INTERVAL_MS, deadlineMs: Date.now() + SERVER_DEADLINE_MS });
      } else if (confirmSaveRef.current) {
        // The refusal of a retry does not show whether the earlier request was applied.
        scheduleLookup({ delayMs: 0, deadlineMs: Date.now() });
      }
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
