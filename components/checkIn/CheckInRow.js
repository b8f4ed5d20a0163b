import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { STATUS_TEXT } from '../../lib/text/statuses';
import { RADIUS, SIZE } from '../../lib/theme';
import { GuestRow } from '../guestParts/GuestRow';
import { StatusChip } from '../guestParts/StatusChip';
import { openGuest } from '../navigation';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';

function selectDetail({ guest, isWaitingToSync, hasNote }) {
  if (isWaitingToSync) return 'Waiting to sync';
  if (hasNote) return 'Override note';
  return guest.reject_reason;
}

function StatusControl({ guest, statusChip, onRequestStatus, onOpenStatusSheet }) {
  if (guest.status === 'booked') {
    return (
      <Button
        label="Check in"
        aria-label={`Check in ${guest.full_name}`}
        variant="tonal"
        isSmall
        onPress={() => onRequestStatus(guest, 'checked_in')}
        style={styles.control}
      />
    );
  }
  return (
    <Touchable
      aria-label={`${STATUS_TEXT[guest.status].label}. Change status of ${guest.full_name}`}
      onPress={() => onOpenStatusSheet(guest)}
      style={[styles.control, styles.chipTarget]}
    >
      {statusChip}
    </Touchable>
  );
}

// A guest with a pending action is a new object in every tour view, so guests are compared by value.
function arePropsEqual({ guest: previousGuest, ...previousProps }, { guest, ...props }) {
  return shallow(previousGuest, guest) && shallow(previousProps, props);
}

/** A row of Tour overview. The row opens Guest detail; on an open tour, its control changes the status. */
export const CheckInRow = memo(function CheckInRow({
  guest,
  query,
  isWaitingToSync,
  hasNote,
  isTourOpen,
  ...handlers
}) {
  const statusChip = <StatusChip status={guest.status} checkedInAt={guest.checked_in_at} />;
  return (
    <GuestRow
      guest={guest}
      query={query}
      detail={selectDetail({ guest, isWaitingToSync, hasNote })}
      trailing={!isTourOpen && statusChip}
      control={isTourOpen && <StatusControl guest={guest} statusChip={statusChip} {...handlers} />}
      onPress={() => openGuest(guest)}
    />
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // The button and the chips share one width, so a status change does not rewrap the name.
  control: { minWidth: 98 },
  chipTarget: {
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
