import { StyleSheet } from 'react-native';

import { useAlertDisplay } from '../../lib/hooks/session/useAlertDisplay';
import { useAlerts } from '../../lib/hooks/session/useAlerts';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { selectAlertTone, summarizeAlerts } from '../../lib/text/alerts';
import { SIZE, SPACING, TONES, useBackgroundStyles } from '../../lib/theme';
import { openSync } from '../navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The alerts of `tourId`, or of all tours, in a bottom bar that moves no row and cannot scroll away. */
export function AlertBar({ tourId, style }) {
  const backgroundStyles = useBackgroundStyles();
  const paddingHorizontal = useContentInset();
  const alerts = useAlerts(tourId);
  useAlertDisplay((alert) => !tourId || alert.tour_id === tourId);
  if (alerts.length === 0) return null;

  const summary = summarizeAlerts(alerts);
  const { color, background } = TONES[selectAlertTone(alerts)];
  return (
    <Touchable
      aria-label={summary}
      onPress={openSync}
      style={[styles.bar, backgroundStyles[background], { paddingHorizontal }, style]}
    >
      <Icon name="alert-circle" size={22} color={color} />
      <Text variant="action" color={color} numberOfLines={2} isScaleCapped style={styles.summary}>
        {summary}
      </Text>
      <Icon name="chevron-forward" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  summary: { flex: 1 },
});
