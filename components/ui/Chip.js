import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, icon, tone = 'neutral' }) {
  const backgroundStyles = useBackgroundStyles();
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.chip, backgroundStyles[background]]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} isScaleCapped>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.smPlus,
    borderRadius: RADIUS.round,
  },
});
