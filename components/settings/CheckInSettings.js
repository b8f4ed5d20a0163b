import { usePreference } from '../../lib/hooks/session/usePreference';
import { RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { LocationSetting } from './LocationSetting';

export function CheckInSettings() {
  const [isSoundEnabled, setIsSoundEnabled] = usePreference('isSoundEnabled');

  return (
    <RowGroup>
      <LocationSetting />
      <SwitchRow
        icon="volume-high-outline"
        title="Scan sounds"
        subtitle="A different tone for each result"
        isOn={isSoundEnabled}
        onToggle={setIsSoundEnabled}
      />
    </RowGroup>
  );
}
