import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../../lib/theme';
import { Text } from '../ui/Text';
import { CacheAge } from './CacheAge';
import { SyncChip } from './SyncChip';

/** The line above a list: its title, its age while offline, and the sync chip. */
export const ListStatusBar = memo(function ListStatusBar({ title, refreshedAt }) {
  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="overline" color="textMuted" isScaleCapped>
          {title}
        </Text>
        {refreshedAt && <CacheAge refreshedAt={refreshedAt} />}
      </View>
      <SyncChip />
    </View>
  );
});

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
