import { StyleSheet, View } from 'react-native';

import { useClock } from '../../lib/hooks/session/useClock';
import { useIsOnline } from '../../lib/hooks/session/useSyncStatus';
import { formatTimestampPhrase } from '../../lib/text/dates';
import { SIZE, SPACING } from '../../lib/theme';
import { Text } from '../ui/Text';
import { SyncChip } from './SyncChip';

/** The line above a list: its title, its age while offline, and the sync chip. */
export function ListStatusBar({ title, refreshedAt }) {
  const clock = useClock();
  const isOnline = useIsOnline();

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="overline" color="textMuted" isScaleCapped>
          {title}
        </Text>
        {!isOnline && refreshedAt && (
          <Text variant="caption" color="textMuted" isScaleCapped>
            {`Updated ${formatTimestampPhrase(refreshedAt, clock)}`}
          </Text>
        )}
      </View>
      <SyncChip />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height holds both lines and the chip's hit area, so the list stays in position when the signal is lost.
  bar: {
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flex: 1 },
});
