import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { createScanDebouncer, SCAN_PAUSE_MS } from '../../domain/scanDebouncer';
import { isScanResultCurrent } from '../../domain/scanResult';
import { logError } from '../../logging/logger';
import { describeScanResult } from '../../text/scanResults';
import { useClock } from '../session/useClock';
import { useSession } from '../session/useSession';
import { useIsOnline } from '../session/useSyncStatus';
import { useScanFeedback } from './useScanFeedback';

/** Turns camera events into check-ins. `lastResult` is the banner's content with its `guest`, or null. */
export function useScanner({ tour, guests }, isCameraActive) {
  const { checkIn, sync } = useSession();
  const clock = useClock();
  const isOnline = useIsOnline();
  const playScanFeedback = useScanFeedback();
  const [debouncer] = useState(createScanDebouncer);
  const [lastResult, setLastResult] = useState(null);
  const [expiredResult, setExpiredResult] = useState(null);
  const unknownPayloadRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredResult(lastResult), SCAN_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [lastResult]);

  useEffect(
    () => () => {
      unknownPayloadRef.current = null;
    },
    [isCameraActive],
  );

  function showResult(scanResult) {
    const banner = describeScanResult(scanResult, { clock, isOnline });
    setLastResult({ ...banner, kind: scanResult.kind, guest: scanResult.guest });
    playScanFeedback(banner);
  }

  /** Finds a booking made a moment ago. It checks in only while `payload` is the running camera's last scan. */
  async function rescanAfterRefresh(payload) {
    await sync.refreshTour(tour.id);
    if (unknownPayloadRef.current !== payload) return;
    const scanResult = await checkIn.scanPayload(tour.id, payload);
    if (scanResult.kind !== 'unknown_guest') showResult(scanResult);
  }

  const handleBarcodeScanned = useLatestCallback(async ({ data: payload }) => {
    if (!debouncer.acceptPayload(payload, performance.now())) return;

    const scanResult = await checkIn.scanPayload(tour.id, payload);
    showResult(scanResult);
    unknownPayloadRef.current = scanResult.kind === 'unknown_guest' ? payload : null;
    if (unknownPayloadRef.current) {
      await rescanAfterRefresh(payload).catch((error) => logError('rescanAfterRefresh', error));
    }
  });

  const isResultCurrent = lastResult !== null && isScanResultCurrent(lastResult, guests);
  return {
    lastResult: isResultCurrent ? lastResult : null,
    isBannerVisible: isResultCurrent && lastResult !== expiredResult,
    handleBarcodeScanned,
  };
}
