import { View } from 'react-native';

import { Text } from '../ui/Text';

export function LabeledCount({ label, value, color, align }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="title" color={color} align={align}>
        {value}
      </Text>
    </View>
  );
}
