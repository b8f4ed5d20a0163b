import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useIsAppActive } from '../../lib/hooks/ui/useIsAppActive';
import { usePermission } from '../../lib/hooks/ui/usePermission';
import { TourLoader } from '../tourParts/TourLoader';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { CameraPermissionMessage } from './CameraPermissionMessage';
import { ClosedTourMessage } from './ClosedTourMessage';
import { ManualCheckInButton } from './ManualCheckInButton';
import { ScannerMessage } from './ScannerMessage';
import { Viewfinder } from './Viewfinder';

/** The scanner of an open tour. The camera runs only while the screen is in front and the app is active. */
function Scanner({ tourView }) {
  const { tour } = tourView;
  const { permission, requestPermission } = usePermission(useCameraPermissions());
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isCameraActive = Boolean(permission?.granted) && isFocused && isAppActive;

  if (permission && !permission.granted) {
    return (
      <CameraPermissionMessage tour={tour} permission={permission} onRequestPermission={requestPermission} />
    );
  }
  if (hasCameraFailed) {
    return (
      <ScannerMessage
        tour={tour}
        icon="videocam-off-outline"
        title="The camera isn’t available"
        message="Another app may be using it. You can still check guests in by hand."
      >
        <Button label="Try again" icon="refresh" onPress={() => setHasCameraFailed(false)} />
        <ManualCheckInButton tourId={tour.id} />
      </ScannerMessage>
    );
  }
  return (
    <Screen hasDarkHeader>
      <Viewfinder
        tourView={tourView}
        isCameraActive={isCameraActive}
        onCameraFailure={() => setHasCameraFailed(true)}
      />
    </Screen>
  );
}

function renderScanner(tourView) {
  if (tourView.tour.status === 'closed') return <ClosedTourMessage tourView={tourView} />;
  return <Scanner tourView={tourView} />;
}

export function ScannerScreen({ tourId }) {
  return <TourLoader tourId={tourId}>{renderScanner}</TourLoader>;
}
