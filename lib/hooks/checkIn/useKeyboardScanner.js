import { useIsFocused } from 'expo-router';
import useLatestCallback from 'use-latest-callback';

import { parseQrPayload } from '../../domain/qrPayload';
import { useScanResult } from './useScanResult';

/**
 * Checks in the passes that a keyboard-mode scanner types into a search field, for the tour `tourId` or for
 * any of `dayTours`. The result lasts while `isSearchEmpty`.
 */
export function useKeyboardScanner({ tourId = null, dayTours = [], isSearchEmpty }) {
  const isFocused = useIsFocused();
  const { lastResult, runScan, clearResult } = useScanResult({
    isActive: isFocused && isSearchEmpty,
    isDaySearch: tourId === null,
  });
  if (lastResult && !isSearchEmpty) clearResult();

  const handleScan = useLatestCallback((payload) => {
    const passTourId = parseQrPayload(payload)?.tourId;
    return runScan(dayTours.some((tour) => tour.id === passTourId) ? passTourId : tourId, payload);
  });

  return { lastResult, handleScan };
}
