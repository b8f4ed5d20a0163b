import { memo } from 'react';

import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ManualCheckInButton } from './ManualCheckInButton';

export const ScannerButtons = memo(function ScannerButtons({ tourId, isTorchOn, onTorchChange }) {
  const isNarrow = useIsNarrowScreen();

  const torchButton = (
    <Button
      role="switch"
      aria-checked={isTorchOn}
      label="Torch"
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      variant={isTorchOn ? 'cameraSelected' : 'camera'}
      onPress={() => onTorchChange(!isTorchOn)}
    />
  );

  return (
    <ButtonRow secondary={torchButton}>
      <ManualCheckInButton tourId={tourId} icon={isNarrow ? undefined : 'search'} variant="camera" />
    </ButtonRow>
  );
});
