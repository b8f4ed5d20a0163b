import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsResultCompact } from '../../lib/hooks/checkIn/useIsResultCompact';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatScanAnnouncement } from '../../lib/text/scanResults';
import { MOTION_DURATION_MS, RADIUS, SCAN_APPEARANCE, SPACING, useColors } from '../../lib/theme';
import { openGuest } from '../navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ScanRemark } from './ScanRemark';

// Reanimated skips this animation when the system asks for reduced motion.
const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

/** A scan's result. It opens the guest, when the code named one. */
export function ScanBanner({ result }) {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const isCompact = useIsResultCompact(result);
  const titleVariant = isNarrow ? 'smallHeading' : 'heading';
  const { severity, title, guestName, detail, remark, guest } = result;
  const { color, background, icon } = SCAN_APPEARANCE[severity];

  return (
    <Touchable
      aria-label={formatScanAnnouncement(result)}
      disabled={!guest}
      onPress={() => openGuest(guest)}
      style={styles.target}
    >
      <Animated.View
        accessible
        role="alert"
        entering={ENTERING_ANIMATION}
        style={[styles.banner, { backgroundColor: colors[background] }]}
      >
        <View style={styles.content}>
          <Icon name={icon} size={isNarrow ? 30 : 42} color={color} />
          <View style={styles.texts}>
            <Text variant={isCompact ? 'action' : titleVariant} color={color} isScaleCapped>
              {title}
            </Text>
            {guestName && (
              <Text variant={isCompact ? 'label' : 'rowTitle'} color={color} isScaleCapped>
                {guestName}
              </Text>
            )}
            {detail && (
              <Text variant={isCompact ? 'caption' : 'body'} color={color} isScaleCapped>
                {detail}
              </Text>
            )}
          </View>
        </View>
        {remark && <ScanRemark remark={remark} isCompact={isCompact} />}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  banner: {
    minHeight: 84,
    justifyContent: 'center',
    gap: SPACING.smPlus,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
