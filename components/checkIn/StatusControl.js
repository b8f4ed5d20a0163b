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
import { Button } from '../ui/Button';
import { StackedLabel } from '../ui/StackedLabel';
import { Touchable } from '../ui/Touchable';

// The widths of the statuses "In 08:44" and "In 10:44 AM".
const CONTROL_WIDTHS_24_HOUR = { regular: 98, stacked: 64 };
const CONTROL_WIDTHS_12_HOUR = { regular: 114, stacked: 72 };

function useControlWidth(isStacked) {
  const widths = useCalendarSettings().uses12HourClock ? CONTROL_WIDTHS_12_HOUR : CONTROL_WIDTHS_24_HOUR;
  const fontScale = Math.min(useWindowSize().fontScale, MAX_CHROME_FONT_SCALE);
  return (isStacked ? widths.stacked : widths.regular) * fontScale;
}

function CheckInButton({ isStacked, minWidth, ...touchableProps }) {
  const backgroundStyles = useBackgroundStyles();
  if (!isStacked)
    return <Button label="Check in" variant="tonal" isSmall style={{ minWidth }} {...touchableProps} />;

  const { color, background } = BUTTON_APPEARANCE.tonal;
  return (
    <Touchable style={[styles.control, backgroundStyles[background], { minWidth }]} {...touchableProps}>
      <StackedLabel icon="enter-outline" label="Check in" color={color} />
    </Touchable>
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
  const minWidth = useControlWidth(isStacked);

  if (guest.status === 'booked') {
    return (
      <CheckInButton
        aria-label={`Check in ${guest.full_name}`}
        isStacked={isStacked}
        minWidth={minWidth}
        onPress={() => onRequestStatus(guest, 'checked_in')}
      />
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
  chipControl: { alignItems: 'flex-end' },
});
