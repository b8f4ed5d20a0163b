import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScanner } from '../../lib/hooks/checkIn/useScanner';
import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { createStylesHook, RADIUS, SPACING, useColors } from '../../lib/theme';
import { AlertBar } from '../sync/AlertBar';
import { Text } from '../ui/Text';
import { LastScanRow } from './LastScanRow';
import { ScanBanner } from './ScanBanner';
import { ScanFrame } from './ScanFrame';
import { ScannerButtons } from './ScannerButtons';
import { ScannerCamera } from './ScannerCamera';
import { ScannerHeader } from './ScannerHeader';

function ScanOutcome({ lastResult, isBannerVisible }) {
  if (isBannerVisible) return <ScanBanner result={lastResult} />;
  if (lastResult) return <LastScanRow result={lastResult} />;
  return (
    <Text color="onHero" align="center">
      Point the camera at a guest’s QR code
    </Text>
  );
}

/** The camera and its controls. The controls stay while the camera is stopped, for screen transitions. */
export function Viewfinder({ tourView, isCameraActive, onCameraFailure }) {
  const { tour, totals } = tourView;
  const { lastResult, isBannerVisible, handleBarcodeScanned } = useScanner(tourView, isCameraActive);
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const handleControlsLayout = useToastAnchor();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Stopping the camera turns the torch off.
  if (isTorchOn && !isCameraActive) setIsTorchOn(false);

  return (
    <View style={styles.viewfinder}>
      {isCameraActive && (
        <ScannerCamera
          isTorchOn={isTorchOn}
          onBarcodeScanned={handleBarcodeScanned}
          onFailure={onCameraFailure}
        />
      )}
      <ScanFrame severity={isBannerVisible ? lastResult.severity : null} />
      <ScannerHeader tour={tour} totals={totals} />
      <LinearGradient
        colors={[colors.cameraScrimEnd, colors.cameraScrim, colors.cameraScrim, colors.cameraScrim]}
        style={styles.scrim}
      >
        <View
          onLayout={handleControlsLayout}
          style={[styles.controls, { paddingBottom: Math.max(bottom, SPACING.lg) }]}
        >
          <AlertBar tourId={tour.id} style={styles.alertBar} />
          <ScanOutcome lastResult={lastResult} isBannerVisible={isBannerVisible} />
          <ScannerButtons tourId={tour.id} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />
        </View>
      </LinearGradient>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.camera },
  scrim: { paddingTop: 56 },
  alertBar: { borderRadius: RADIUS.card },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
