import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS, SCAN_APPEARANCE, SPACING, useColors } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ScanRemark } from './ScanRemark';

// Reanimated skips this animation when the system asks for reduced motion.
const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

export function ScanBanner({ result }) {
  const colors = useColors();
  const { color, background, icon } = SCAN_APPEARANCE[result.severity];

  return (
    <Animated.View
      accessible
      role="alert"
      entering={ENTERING_ANIMATION}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={42} color={color} />
        <View style={styles.texts}>
          <Text variant="heading" color={color} numberOfLines={3} isScaleCapped>
            {result.title}
          </Text>
          <Text color={color} numberOfLines={4}>
            {result.detail}
          </Text>
        </View>
      </View>
      {result.remark && <ScanRemark remark={result.remark} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 84, justifyContent: 'center', gap: 10, padding: 14, borderRadius: RADIUS.card },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
