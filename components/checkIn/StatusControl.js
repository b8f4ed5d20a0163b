import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useCalendarSettings } from '../../lib/hooks/ui/useCalendarSettings';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { STATUS_TEXT } from '../../lib/text/statuses';
import {
  BUTTON_APPEARANCE,
  MAX_CHROME_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  useBackgroundStyles,
} from '../../lib/theme';
import { StatusChip } from '../guestParts/StatusChip';
import { StackedLabel } from '../ui/StackedLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// The widths of the statuses "In 08:44" and "In 10:44 AM".
const CONTROL_WIDTHS_24_HOUR = { regular: 98, stacked: 64 };
const CONTROL_WIDTHS_12_HOUR = { regular: 114, stacked: 72 };

function useControlWidth(isStacked) {
  const widths = useCalendarSettings().uses12HourClock ? CONTROL_WIDTHS_12_HOUR : CONTROL_WIDTHS_24_HOUR;
  const fontScale = Math.min(useWindowSize().fontScale, MAX_CHROME_FONT_SCALE);
  return (isStacked ? widths.stacked : widths.regular) * fontScale;
}

function CheckInLabel({ isStacked }) {
  const { color } = BUTTON_APPEARANCE.tonal;
  if (isStacked) return <StackedLabel icon="enter-outline" label="Check in" color={color} />;
  return (
    <Text variant="action" color={color} align="center" isScaleCapped>
      Check in
    </Text>
  );
}

/**
 * A row's Check in button, or its status, which opens the status sheet. Both have one width, so a status
 * change does not rewrap the name. `isStacked` makes them narrower, with the icon above the label.
 */
export const StatusControl = memo(function StatusControl({
  guest,
  isStacked,
  onRequestStatus,
  onOpenStatusSheet,
}) {
  const backgroundStyles = useBackgroundStyles();
  const minWidth = useControlWidth(isStacked);

  // Both branches return a Touchable, so that a status change keeps the screen reader's focus on it.
  if (guest.status === 'booked') {
    return (
      <Touchable
        aria-label={`Check in ${guest.full_name}`}
        onPress={() => onRequestStatus(guest, 'checked_in')}
        style={[
          styles.control,
          !isStacked && styles.button,
          backgroundStyles[BUTTON_APPEARANCE.tonal.background],
          { minWidth },
        ]}
      >
        <CheckInLabel isStacked={isStacked} />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={`${STATUS_TEXT[guest.status].label}. Change status of ${guest.full_name}`}
      hitSlop={SPACING.xs}
      onPress={() => onOpenStatusSheet(guest)}
      style={[styles.control, !isStacked && styles.chipControl, { minWidth }]}
    >
      <StatusChip status={guest.status} checkedInAt={guest.checked_in_at} isStacked={isStacked} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  control: { minHeight: SIZE.touchTarget, justifyContent: 'center', borderRadius: RADIUS.tile },
  button: { paddingHorizontal: SPACING.mdPlus, borderRadius: RADIUS.round },
  chipControl: { alignItems: 'flex-end' },
});
