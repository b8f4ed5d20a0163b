import { StyleSheet } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { useIsSyncDelayed, useSyncStatus } from '../../lib/hooks/session/useSyncStatus';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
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
  // The whole label would wrap the list's title beside the chip.
  const isAbbreviated = useIsNarrowScreen() && outage === 'server' && isSyncDelayed;
  const outageLabel = outage && describeOutage(outage).label;
  const label = joinDetails(outageLabel, isSyncDelayed && `${formatNumber(pendingActionCount)} to sync`);
  if (!label) return null;

  return (
    <Touchable aria-label={label} hitSlop={10} onPress={openSync} style={styles.target}>
      <Chip
        label={isAbbreviated ? joinDetails(outageLabel, pendingActionCount) : label}
        icon={outage ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        tone={outage ? 'warning' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.round } });
