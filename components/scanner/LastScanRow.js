import { View } from 'react-native';

import { useIsResultCompact } from '../../lib/hooks/checkIn/useIsResultCompact';
import { formatScanAnnouncement } from '../../lib/text/scanResults';
import { createStylesHook, RADIUS, SCAN_APPEARANCE, SIZE, SPACING } from '../../lib/theme';
import { ScanRemark } from '../checkIn/ScanRemark';
import { openGuest } from '../navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The last result after its banner has gone. It opens the guest, when the code named one. */
export function LastScanRow({ result }) {
  const styles = useStyles();
  const isCompact = useIsResultCompact(result);
  const { severity, title, guestName, detail, remark, guest } = result;
  const { icon, rowIconColor } = SCAN_APPEARANCE[severity];

  return (
    <Touchable
      aria-label={`Last scan: ${formatScanAnnouncement(result)}`}
      disabled={!guest}
      onPress={() => openGuest(guest)}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={24} color={rowIconColor} />
        <View style={styles.texts}>
          <Text variant="action" color="onHero" isScaleCapped>
            {title}
          </Text>
          {guestName && (
            <Text variant="label" color="onHero" isScaleCapped>
              {guestName}
            </Text>
          )}
          {detail && (
            <Text variant="caption" color="onHeroMuted" numberOfLines={2} isScaleCapped>
              {detail}
            </Text>
          )}
        </View>
        {guest && <Icon name="chevron-forward" color="onHeroMuted" />}
      </View>
      {remark && <ScanRemark remark={remark} isCompact={isCompact} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: SIZE.button,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.cameraControl,
  },
  compactRow: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
}));
