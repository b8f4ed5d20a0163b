import { StyleSheet } from 'react-native';

import { useIsSyncDelayed, useSyncStatus } from '../../lib/hooks/session/useSyncStatus';
import { joinDetails } from '../../lib/text/details';
import { describeOutage } from '../../lib/text/outages';
import { RADIUS } from '../../lib/theme';
import { openSync } from '../navigation';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

/** The outage and the pending action count. It renders nothing while changes sync at once. */
export function SyncChip() {
  const { outage, pendingActionCount } = useSyncStatus();
  const isSyncDelayed = useIsSyncDelayed();
  const label = joinDetails(
    outage && describeOutage(outage).label,
    isSyncDelayed && `${pendingActionCount} to sync`,
  );
  if (!label) return null;

  return (
    <Touchable aria-label={label} hitSlop={10} onPress={openSync} style={styles.target}>
      <Chip
        label={label}
        icon={outage ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        tone={outage ? 'warning' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.round } });
