import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTimeFormat } from '../../lib/hooks/session/useClock';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { MAX_CHROME_FONT_SCALE, RADIUS, SIZE, SPACING, STATUS_APPEARANCE, TONES } from '../../lib/theme';
import { StatusChip } from '../guestParts/StatusChip';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// The widths of the chips "In 08:44" and "In 10:44 AM".
const CONTROL_WIDTH_24_HOUR = 98;
const CONTROL_WIDTH_12_HOUR = 114;
const LEADING_CONTROL_WIDTH = SIZE.tile + SPACING.md;

/**
 * A row's Check in button, or its status, which opens the status sheet. Both have one width, so a status
 * change does not rewrap the name. `isIconOnly` frees the width of a control that was added before the name.
 */
export function StatusControl({ guest, isIconOnly, onRequestStatus, onOpenStatusSheet }) {
  const baseWidth = useTimeFormat().uses12HourClock ? CONTROL_WIDTH_12_HOUR : CONTROL_WIDTH_24_HOUR;
  const minWidth = baseWidth * Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);

  if (guest.status === 'booked' && !isIconOnly) {
    return (
      <Button
        label="Check in"
        aria-label={`Check in ${guest.full_name}`}
        variant="tonal"
        isSmall
        onPress={() => onRequestStatus(guest, 'checked_in')}
        style={{ minWidth }}
      />
    );
  }

  const { icon, tone } = STATUS_APPEARANCE[guest.status];
  return (
    <Touchable
      aria-label={`${STATUS_TEXT[guest.status].label}. Change status of ${guest.full_name}`}
      hitSlop={SPACING.xs}
      onPress={() => onOpenStatusSheet(guest)}
      style={[styles.status, { minWidth: isIconOnly ? minWidth - LEADING_CONTROL_WIDTH : minWidth }]}
    >
      {isIconOnly ? (
        <Icon name={icon} size={28} color={TONES[tone].color} />
      ) : (
        <StatusChip status={guest.status} checkedInAt={guest.checked_in_at} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
