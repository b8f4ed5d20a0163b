import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../lib/hooks/useSyncStatus';
import { joinDetails } from '../../lib/text/details';
import { RADIUS } from '../../lib/theme';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

/** The offline state and the pending action count. It renders nothing when online with an empty queue. */
export function SyncChip() {
  const { isOnline, pendingActionCount } = useSyncStatus();
  const label = joinDetails(
    !isOnline && 'Offline',
    pendingActionCount > 0 && `${pendingActionCount} to sync`,
  );
  if (!label) return null;

  return (
    <Touchable aria-label={label} hitSlop={10} onPress={() => router.navigate('/sync')} style={styles.target}>
      <Chip
        label={label}
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        tone={isOnline ? 'neutral' : 'warning'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { borderRadius: RADIUS.round } });
