import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

const displayPredicates = new Set();

/** Declares that the focused screen shows each alert for which `isDisplayed(alert)` is true. */
export function useAlertDisplay(isDisplayed) {
  const predicate = useLatestCallback(isDisplayed);

  useFocusEffect(
    useCallback(() => {
      displayPredicates.add(predicate);
      return () => displayPredicates.delete(predicate);
    }, [predicate]),
  );
}

export function isAlertDisplayed(alert) {
  return [...displayPredicates].some((isDisplayed) => isDisplayed(alert));
}
