import { StyleSheet } from 'react-native';

import { SPACING } from '../../lib/theme';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="overline" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1, marginTop: SPACING.xs } });
