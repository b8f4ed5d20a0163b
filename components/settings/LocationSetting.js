import { StyleSheet, View } from 'react-native';

import { useLocationSetting } from '../../lib/hooks/session/useLocationSetting';
import { useOpenSettings } from '../../lib/hooks/session/useOpenSettings';
import { useAnnouncement } from '../../lib/hooks/ui/useAnnouncement';
import { SPACING } from '../../lib/theme';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

const DENIAL_TITLE = 'Location access is off';

export function LocationSetting() {
  const openSettings = useOpenSettings();
  const { isLocationEnabled, isDenied, setLocationEnabled } = useLocationSetting();
  useAnnouncement(isDenied ? DENIAL_TITLE : null);

  return (
    <>
      <SwitchRow
        icon="location-outline"
        title="Location stamps"
        subtitle={isDenied ? 'Needs location access' : 'Save where each status changed'}
        isOn={isLocationEnabled}
        onToggle={setLocationEnabled}
      />
      {isDenied && (
        <View style={styles.denial}>
          <Notice
            tone="warning"
            title={DENIAL_TITLE}
            message="Check-ins are saved without a location. Allow access in your phone’s settings to add one."
            actions={[{ label: 'Open Settings', onPress: openSettings }]}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ denial: { padding: SPACING.md, paddingTop: 0 } });
