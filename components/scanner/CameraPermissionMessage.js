import { useServices } from '../../lib/hooks/useServices';
import { Button } from '../ui/Button';
import { ManualCheckInButton } from './ManualCheckInButton';
import { ScannerMessage } from './ScannerMessage';

export function CameraPermissionMessage({ tour, isDenied, onRequestPermission }) {
  const { openSettings } = useServices().adapters;

  return (
    <ScannerMessage
      tour={tour}
      icon="camera-outline"
      title={isDenied ? 'Camera access is off' : 'Scan guests’ passes'}
      message="Tour Check uses the camera to read guests’ QR codes. It takes no photos and records nothing."
    >
      {isDenied ? (
        <Button label="Open Settings" onPress={openSettings} />
      ) : (
        <Button label="Turn on camera" onPress={onRequestPermission} />
      )}
      <ManualCheckInButton tourId={tour.id} />
    </ScannerMessage>
  );
}
