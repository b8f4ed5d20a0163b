import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** An icon above its label, for a control that is too narrow to have them side by side. */
export function StackedLabel({ icon, label, color, ...textProps }) {
  return (
    <View style={styles.column}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="smallLabel" color={color} isScaleCapped {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'center' } });
