import { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../lib/hooks/useServices';
import { useToastAnchor } from '../../lib/hooks/useToastAnchor';
import { SPACING, useColors } from '../../lib/theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { LastScanRow } from './LastScanRow';
import { ManualCheckInButton } from './ManualCheckInButton';
import { ScanBanner } from './ScanBanner';
import { ScanFrame } from './ScanFrame';
import { ScannerHeader } from './ScannerHeader';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

function ScanOutcome({ lastResult, isBannerVisible }) {
  if (isBannerVisible) return <ScanBanner result={lastResult} />;
  if (lastResult) return <LastScanRow result={lastResult} />;
  return (
    <Text color="onHero" align="center">
      Point the camera at a guest’s QR code
    </Text>
  );
}

/** The running camera and its controls. The torch state is unmounted with the camera, which turns the torch off. */
export function Viewfinder({ tourView, scanner, onMountError }) {
  const { tour, totals } = tourView;
  const { lastResult, isBannerVisible, handleBarcodeScanned } = scanner;
  const { activateKeepAwake, deactivateKeepAwake } = useServices().adapters;
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const handleControlsLayout = useToastAnchor();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    activateKeepAwake();
    return () => {
      deactivateKeepAwake();
    };
  }, [activateKeepAwake, deactivateKeepAwake]);

  const torchButton = (
    <Button
      role="switch"
      aria-checked={isTorchOn}
      label="Torch"
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      variant={isTorchOn ? 'cameraSelected' : 'camera'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View style={styles.viewfinder}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={handleBarcodeScanned}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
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
          <ScanOutcome lastResult={lastResult} isBannerVisible={isBannerVisible} />
          <ButtonRow secondary={torchButton}>
            <ManualCheckInButton tourId={tour.id} icon="search" variant="camera" />
          </ButtonRow>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'space-between' },
  scrim: { paddingTop: 56 },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
