import { useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useIsAppActive } from '../../lib/hooks/useIsAppActive';
import { usePermission } from '../../lib/hooks/usePermission';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { CameraPermissionMessage } from './CameraPermissionMessage';
import { ManualCheckInButton } from './ManualCheckInButton';
import { ScannerMessage } from './ScannerMessage';
import { Viewfinder } from './Viewfinder';

/** The scanner of an open tour. The camera runs only while the screen is in front and the app is active. */
export function Scanner({ tourView }) {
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
