import { useLocationSetting } from '../../lib/hooks/useLocationSetting';
import { usePreference } from '../../lib/hooks/usePreference';
import { useServices } from '../../lib/hooks/useServices';
import { RowGroup } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

export function CheckInSettings() {
  const { openSettings } = useServices().adapters;
  const { isLocationEnabled, isDenied, setLocationEnabled } = useLocationSetting();
  const [isSoundEnabled, setIsSoundEnabled] = usePreference('isSoundEnabled');

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="location-outline"
          title="Location stamps"
          subtitle="Save where each status changed"
          isOn={isLocationEnabled}
          onToggle={setLocationEnabled}
        />
        <SwitchRow
          icon="volume-high-outline"
          title="Scan sounds"
          subtitle="A different tone for each result"
          isOn={isSoundEnabled}
          onToggle={setIsSoundEnabled}
        />
      </RowGroup>
      {isDenied && (
        <Notice
          tone="warning"
          title="Location access is off"
          message="Check-ins are saved without a location. Allow access in your phone’s settings to add one."
          actions={[{ label: 'Open Settings', onPress: openSettings }]}
        />
      )}
    </>
  );
}
