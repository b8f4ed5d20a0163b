import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { parseQrPayload } from '../../domain/qrPayload';
import { createScanDebouncer, SCAN_PAUSE_MS } from '../../domain/scanDebouncer';
import { isCodeAtFrame } from '../../domain/scanFrame';
import { useScanFeedback } from './useScanFeedback';
import { useScanResult } from './useScanResult';

const EMPTY_AREA = { x: 0, y: 0, width: 0, height: 0 };

/** Turns camera events into check-ins. `handleFrameLayout` takes a layout in the camera view's coordinates. */
export function useScanner(tourId, isCameraActive) {
  const { lastResult, runScan } = useScanResult({ isActive: isCameraActive });
  const [expiredResult, setExpiredResult] = useState(null);
  const frameAreaRef = useRef(EMPTY_AREA);
  useScanFeedback(lastResult);

  const debouncer = useMemo(
    () =>
      createScanDebouncer({
        isTourPass: (payload) => parseQrPayload(payload)?.tourId === tourId,
        onAccept: (payload) => runScan(tourId, payload),
      }),
    [tourId, runScan],
  );
  useEffect(() => debouncer.cancelTimers, [debouncer, isCameraActive]);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredResult(lastResult), SCAN_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [lastResult]);

  const handleFrameLayout = useCallback((event) => {
    frameAreaRef.current = event.nativeEvent.layout;
  }, []);

  function handleBarcodeScanned({ data, bounds }) {
    if (isCodeAtFrame(bounds, frameAreaRef.current)) debouncer.reportPayload(data);
    else debouncer.retainAcceptedPayload(data);
  }

  return {
    lastResult,
    isBannerVisible: lastResult !== null && lastResult !== expiredResult,
    handleFrameLayout,
    handleBarcodeScanned,
  };
}
