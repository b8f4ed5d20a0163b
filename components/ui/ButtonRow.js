import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme';

/** The main button, with an optional secondary one before it. They stack when they do not fit side by side. */
export function ButtonRow({ secondary, children }) {
  return (
    <View style={styles.row}>
      {secondary && <View style={styles.secondary}>{secondary}</View>}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 4, maxWidth: '100%' },
});
