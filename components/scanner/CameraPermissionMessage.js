import { useOpenSettings } from '../../lib/hooks/session/useOpenSettings';
import { Button } from '../ui/Button';
import { ManualCheckInButton } from './ManualCheckInButton';
import { ScannerMessage } from './ScannerMessage';

/** On Android, a denied permission can be requested again after one refusal or an expired one-time grant. */
export function CameraPermissionMessage({ tour, permission, onRequestPermission }) {
  const openSettings = useOpenSettings();
  const { status, canAskAgain } = permission;
  const isDenied = status === 'denied';

  return (
    <ScannerMessage
      tour={tour}
      icon="camera-outline"
      title={isDenied ? 'Camera access is off' : 'Scan guests’ passes'}
      message="Tour Check uses the camera to read guests’ QR codes. It takes no photos and records nothing."
    >
      {canAskAgain && <Button label="Turn on camera" onPress={onRequestPermission} />}
      {isDenied && (
        <Button label="Open Settings" variant={canAskAgain ? 'outlined' : 'filled'} onPress={openSettings} />
      )}
      <ManualCheckInButton tourId={tour.id} />
    </ScannerMessage>
  );
}
