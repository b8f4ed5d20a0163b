import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

export function LabeledCount({ label, value, color, align }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.column}>
      <Text variant="caption" color="textMuted" align={align} isScaleCapped>
        {label}
      </Text>
      <Text variant="title" color={color} align={align} isScaleCapped>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { flexShrink: 1 } });
