import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatQrPayload } from '../../lib/domain/qrPayload';
import { useAccount } from '../../lib/hooks/session/useAccount';
import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { formatFullTimestamp } from '../../lib/text/dates';
import { createStylesHook, SPACING, useColors } from '../../lib/theme';
import { HeroGradient } from '../ui/HeaderSurface';
import { Text } from '../ui/Text';

const CODE_WIDTH_RATIO = 0.6;
const MAX_CODE_SIZE = 260;

// A payload takes at least 33 modules a side, so this margin is at least the four modules of a quiet zone.
const QUIET_ZONE_RATIO = 1 / 8;

/**
 * The guest's ticket. It is black on white in both themes, and `ref` is the view that is shared as an image.
 * Texts of unbounded height come after the code, so that it shows without scrolling.
 */
export function PassTicket({ ref, guest, tour }) {
  const styles = useStyles();
  const colors = useColors();
  const { partner } = useAccount();
  const timeFormat = useTimeFormat();
  const codeSize = Math.min(useWindowSize().width * CODE_WIDTH_RATIO, MAX_CODE_SIZE);

  return (
    <View ref={ref} collapsable={false} accessibilityIgnoresInvertColors style={styles.ticket}>
      <HeroGradient style={styles.header}>
        <Text variant="overline" color="onHeroMuted" numberOfLines={2} isScaleCapped>
          {partner.name}
        </Text>
        <Text variant="smallHeading" color="onHero" isScaleCapped>
          {formatFullTimestamp(tour.departure_at, timeFormat)}
        </Text>
      </HeroGradient>
      <View
        accessible
        role="img"
        aria-label={`QR code for ${guest.full_name}`}
        style={[styles.code, { padding: codeSize * QUIET_ZONE_RATIO }]}
      >
        <QRCode
          value={formatQrPayload(guest)}
          size={codeSize}
          color={colors.passCode}
          backgroundColor={colors.passPaper}
        />
      </View>
      <View style={styles.tour}>
        <Text variant="heading" color="passText" align="center" isScaleCapped>
          {tour.name}
        </Text>
        {tour.meeting_point && (
          <Text variant="caption" color="passTextMuted" align="center" isScaleCapped>
            {tour.meeting_point}
          </Text>
        )}
      </View>
      <View style={styles.divider} />
      <View style={styles.footer}>
        <View style={styles.guest}>
          <Text variant="heading" color="passText" isScaleCapped>
            {guest.full_name}
          </Text>
          <Text color="passTextMuted" isScaleCapped>{`Party of ${guest.party_size}`}</Text>
        </View>
        <Text variant="rowTitle" color="passText" isScaleCapped style={styles.reference}>
          {guest.booking_ref}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ticket: { backgroundColor: colors.passPaper },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lgPlus, paddingVertical: SPACING.lg },
  code: { alignSelf: 'center', marginTop: SPACING.xs },
  tour: { gap: SPACING.xs, paddingHorizontal: SPACING.lgPlus, paddingBottom: SPACING.lgPlus },
  // iOS draws a dashed border only when all four sides have one.
  divider: {
    marginHorizontal: -SPACING.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.passBorder,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    padding: SPACING.lgPlus,
  },
  guest: { flexGrow: 1, flexShrink: 1 },
  reference: { flexShrink: 1, letterSpacing: 1 },
}));
