import { useNavigation } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { SERVER_DEADLINE_MS } from '../../domain/timeouts';
import { useIsMountedRef } from './useIsMountedRef';

const LOOKUP_INTERVAL_MS = 3000;

/**
 * Polls the `confirmSave` of an UnconfirmedSaveError while the screen is focused. `onOutcome` takes its
 * `{ result }` or `{ error }`. It can follow `onMissing`, because the network can still deliver the request.
 */
export function useSaveLookup({ onOutcome, onMissing }) {
  const navigation = useNavigation();
  const confirmSaveRef = useRef(null);
  const pauseCountRef = useRef(0);
  const isMountedRef = useIsMountedRef();

  /**
   * The server may still commit the write until `deadlineMs`, so only a later lookup shows that it is missing.
   * Not an effect: the delta that confirms a deletion unmounts the component that requested it.
   */
  function scheduleLookup({ delayMs, deadlineMs }) {
    const pauseCount = pauseCountRef.current;
    let isMissing = false;

    function isAwaited() {
      // Closing the dialog of a missing write cancels that write, which a further lookup could repeat.
      const isCancelled = isMissing && !isMountedRef.current;
      return pauseCount === pauseCountRef.current && navigation.isFocused() && !isCancelled;
    }

    async function lookUpSave() {
      if (!isAwaited()) return;
      const isPastDeadline = Date.now() >= deadlineMs;
      const outcome = await confirmSaveRef.current();
      if (!isAwaited()) return;
      if (outcome && !outcome.isMissing) {
        onOutcome(outcome);
        return;
      }
      if (outcome && isPastDeadline) {
        isMissing = true;
        onMissing();
      }
      setTimeout(lookUpSave, LOOKUP_INTERVAL_MS);
    }

    setTimeout(lookUpSave, delayMs);
  }

  function startLookup(confirmSave) {
    confirmSaveRef.current = confirmSave;
    scheduleLookup({ delayMs: LOOKUP_INTERVAL_MS, deadlineMs: Date.now() + SERVER_DEADLINE_MS });
  }

  function pauseLookup() {
    pauseCountRef.current += 1;
  }

  function resumeLookup() {
    if (confirmSaveRef.current) scheduleLookup({ delayMs: 0, deadlineMs: Date.now() });
  }

  function stopLookup() {
    pauseLookup();
    confirmSaveRef.current = null;
  }

  return { startLookup, pauseLookup, resumeLookup, stopLookup };
}
