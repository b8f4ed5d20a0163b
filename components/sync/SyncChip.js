import { StyleSheet } from 'react-native';

import { useIsSyncDelayed, useSyncStatus } from '../../lib/hooks/session/useSyncStatus';
import { joinDetails } from '../../lib/text/details';
import { RADIUS } from '../../lib/theme';
import { openSync } from '../navigation';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

/** The offline state and the pending action count. It renders nothing while changes sync at once. */
export function SyncChip() {
  const { isOnline, pendingActionCount } = useSyncStatus();
  const isSyncDelayed = useIsSyncDelayed();
  const label = joinDetails(!isOnline && 'Offline', isSyncDelayed && `${pendingActionCount} to sync`);
  if (!label) return null;

  return (
    <Touchable aria-label={label} hitSlop={10} onPress={openSync} style={styles.target}>
      <Chip
        label={label}
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        tone={isOnline ? 'neutral' : 'warning'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.round } });
