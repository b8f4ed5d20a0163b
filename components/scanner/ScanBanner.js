import { StyleSheet, View } from 'react-native';

import { RADIUS, SCAN_APPEARANCE, SPACING, useColors } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ScanBanner({ result }) {
  const colors = useColors();
  const { color, background, icon } = SCAN_APPEARANCE[result.severity];

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={42} color={color} />
      <View style={styles.texts}>
        <Text variant="heading" color={color} numberOfLines={2}>
          {result.title}
        </Text>
        <Text color={color} numberOfLines={4}>
          {result.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
