import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme';
import { Text } from './Text';

export function LabeledValue({ label, value }) {
  return (
    <View style={styles.column}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="rowTitle" selectable>
        {value}
      </Text>
    </View>
  );
}

/** A card's row of LabeledValue columns and icon buttons. */
export function ValueRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.mdPlus,
    paddingVertical: SPACING.md,
  },
  column: { flex: 1, paddingVertical: SPACING.xxs },
});
