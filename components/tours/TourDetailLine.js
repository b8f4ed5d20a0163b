import { StyleSheet, View } from 'react-native';

import { formatLateChangeWarning } from '../../lib/text/tourList';
import { SPACING, TONES } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function TourDetailLine({ icon, text, variant = 'caption', color = 'textMuted' }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={15} color={color} />
      <Text variant={variant} color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function LateChangeLine({ tour }) {
  if (!tour.late_change_count) return null;
  return (
    <TourDetailLine
      icon="alert-circle"
      text={formatLateChangeWarning(tour.late_change_count)}
      variant="label"
      color={TONES.warning.color}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
