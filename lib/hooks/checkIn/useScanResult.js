import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { isRecheckNeeded, isScanResultCurrent } from '../../domain/scanResult';
import { logError } from '../../logging/logger';
import { describeScanResult } from '../../text/scanResults';
import { useClock } from '../session/useClock';
import { useSession } from '../session/useSession';
import { useOutage } from '../session/useSyncStatus';
import { useTourView } from '../tours/useTourView';

/**
 * Runs scans and holds the last result, which is the banner's content with its `guest`, or null.
 * `isActive` says that the scanner is in use; see `recheckScan`.
 */
export function useScanResult({ isActive, isDaySearch = false }) {
  const { checkIn, sync } = useSession();
  const clock = useClock();
  const outage = useOutage();
  const [lastResult, setLastResult] = useState(null);
  const tourView = useTourView(lastResult?.guest?.tour_id);
  const lastScanRef = useRef(null);

  if (lastResult && !isScanResultCurrent(lastResult, tourView?.guests ?? [])) setLastResult(null);

  useEffect(() => {
    if (!isActive) return undefined;
    return () => {
      lastScanRef.current = null;
    };
  }, [isActive]);

  function showResult(scanResult) {
    const banner = describeScanResult(scanResult, { clock, outage, isDaySearch });
    setLastResult({ ...banner, kind: scanResult.kind, guest: scanResult.guest });
  }

  /**
   * Repeats a refused scan on a fresh delta, while it is still the last scan of an active scanner.
   * The socket's state is no criterion, because a dead socket looks open until its idle timeout.
   */
  async function recheckScan(scan, refusedKind) {
    await sync.refreshTour(scan.tourId);
    if (lastScanRef.current !== scan) return;
    const scanResult = await checkIn.scanPayload(scan.tourId, scan.payload);
    if (scanResult.kind !== refusedKind) showResult(scanResult);
  }

  /** With a null `tourId`, no pass is valid. */
  const runScan = useLatestCallback(async (tourId, payload) => {
    const scan = { tourId, payload };
    lastScanRef.current = scan;
    const scanResult = await checkIn.scanPayload(tourId, payload);
    showResult(scanResult);
    if (tourId && isRecheckNeeded(scanResult)) {
      await recheckScan(scan, scanResult.kind).catch((error) => logError('recheckScan', error));
    }
  });

  return { lastResult, runScan, clearResult: () => setLastResult(null) };
}
