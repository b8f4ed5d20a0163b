import { StyleSheet, View } from 'react-native';

import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { SPACING } from '../../lib/theme';
import { Text } from './Text';

// The width of a phone number at the default text size.
const MIN_COLUMN_WIDTH = 120;

export function LabeledValue({ label, value }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowSize().fontScale;
  return (
    <View style={[styles.column, { flexBasis }]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="rowTitle" selectable>
        {value}
      </Text>
    </View>
  );
}

/** A card's row of LabeledValue columns and icon buttons. They stack when the text is large. */
export function ValueRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.mdPlus,
    paddingVertical: SPACING.md,
  },
  column: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xxs },
});
