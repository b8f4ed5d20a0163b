import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScanner } from '../../lib/hooks/checkIn/useScanner';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useToastAnchor } from '../../lib/hooks/ui/useToastAnchor';
import { createStylesHook, RADIUS, SPACING, useColors } from '../../lib/theme';
import { ScanBanner } from '../checkIn/ScanBanner';
import { AlertBar } from '../sync/AlertBar';
import { Text } from '../ui/Text';
import { LastScanRow } from './LastScanRow';
import { ScanFrame } from './ScanFrame';
import { ScannerButtons } from './ScannerButtons';
import { ScannerCamera } from './ScannerCamera';
import { ScannerHeader } from './ScannerHeader';

// The buttons, a banner and an alert bar fit in this height, so the frame does not move when they appear.
const RESERVED_CONTROLS_HEIGHT = 220;

function ScanOutcome({ lastResult, isBannerVisible }) {
  if (isBannerVisible) return <ScanBanner result={lastResult} />;
  if (lastResult) return <LastScanRow result={lastResult} />;
  return (
    <Text color="onHero" align="center">
      Hold a guest’s QR code in the frame
    </Text>
  );
}

/** The camera and its controls. The controls stay while the camera is stopped, for screen transitions. */
export function Viewfinder({ tourView, isCameraActive, onCameraFailure }) {
  const { tour, totals } = tourView;
  const { lastResult, isBannerVisible, handleFrameLayout, handleBarcodeScanned } = useScanner(
    tour.id,
    isCameraActive,
  );
  const styles = useStyles();
  const colors = useColors();
  const paddingHorizontal = useContentInset();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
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
      <ScannerHeader tour={tour} totals={totals} />
      <ScanFrame severity={isBannerVisible ? lastResult.severity : null} onLayout={handleFrameLayout} />
      <LinearGradient
        colors={[colors.cameraScrimEnd, colors.cameraScrim, colors.cameraScrim]}
        style={[styles.scrim, { minHeight: RESERVED_CONTROLS_HEIGHT + paddingBottom }]}
      >
        <View onLayout={handleControlsLayout} style={[styles.controls, { paddingHorizontal, paddingBottom }]}>
          {/* Without tourId, because an alert of another tour would be a toast that covers the frame. */}
          <AlertBar style={styles.alertBar} />
          {/* The key resets the scroll position, so a banner starts at the guest's name. */}
          <ScrollView
            key={lastResult?.guest?.id}
            alwaysBounceVertical={false}
            persistentScrollbar
            style={styles.outcome}
          >
            <ScanOutcome lastResult={lastResult} isBannerVisible={isBannerVisible} />
          </ScrollView>
          <ScannerButtons tourId={tour.id} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />
        </View>
      </LinearGradient>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.camera },
  scrim: { flexShrink: 1, justifyContent: 'flex-end' },
  outcome: { flexGrow: 0, borderRadius: RADIUS.card },
  alertBar: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  controls: { flexShrink: 1, gap: SPACING.md },
}));
