import { CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../lib/hooks/session/useServices';
import { logError } from '../../lib/logging/logger';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

// Pro iPhones do not focus closer than about 20 cm. Zoomed in, a code fills the frame from further away.
const ZOOM = Platform.OS === 'ios' ? 0.1 : 0;

// Android reports no mount error for a camera that is in use or disabled: it only never becomes ready.
const START_TIMEOUT_MS = 10_000;

/** The running camera. It keeps the screen awake while it is mounted. */
export function ScannerCamera({ isTorchOn, onBarcodeScanned, onFailure }) {
  const { activateKeepAwake, deactivateKeepAwake } = useServices().adapters;
  const [isReady, setIsReady] = useState(false);
  const handleFailure = useLatestCallback(onFailure);

  useEffect(() => {
    activateKeepAwake().catch((error) => logError('activateKeepAwake', error));
    return () => {
      deactivateKeepAwake().catch((error) => logError('deactivateKeepAwake', error));
    };
  }, [activateKeepAwake, deactivateKeepAwake]);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(handleFailure, START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, handleFailure]);

  // `autofocus` keeps its default 'off', which focuses continuously. 'on' focuses once and locks.
  return (
    <CameraView
      facing="back"
      zoom={ZOOM}
      enableTorch={isTorchOn && isReady}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onCameraReady={() => setIsReady(true)}
      onBarcodeScanned={onBarcodeScanned}
      onMountError={handleFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
