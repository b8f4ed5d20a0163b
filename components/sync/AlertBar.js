import { useAccount } from '../../lib/hooks/useAccount';
import { useAlerts } from '../../lib/hooks/useAlerts';
import { summarizeAlerts } from '../../lib/text/alerts';
import { createStylesHook, SIZE, SPACING } from '../../lib/theme';
import { openSync } from '../navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One tour's alerts in a bar below its guest list, where a new alert moves no row and cannot scroll away. */
export function AlertBar({ tourId }) {
  const styles = useStyles();
  const { timeZone } = useAccount();
  const alerts = useAlerts(tourId);
  if (alerts.length === 0) return null;

  const summary = summarizeAlerts(alerts, timeZone);
  return (
    <Touchable aria-label={summary} onPress={openSync} style={styles.bar}>
      <Icon name="alert-circle" size={22} color="rejected" />
      <Text variant="action" color="rejected" numberOfLines={2} isScaleCapped style={styles.summary}>
        {summary}
      </Text>
      <Icon name="chevron-forward" color="rejected" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.rejectedContainer,
  },
  summary: { flex: 1 },
}));
