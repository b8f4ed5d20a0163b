import { memo } from 'react';

import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { formatPeople } from '../../lib/text/counts';
import { describeStatusChange } from '../../lib/text/statuses';
import { MAX_CHROME_FONT_SCALE, STATUS_APPEARANCE } from '../../lib/theme';
import { GuestRow } from '../guestParts/GuestRow';
import { PartySizeButton } from '../guestParts/PartySizeTile';
import { StatusChip } from '../guestParts/StatusChip';
import { openGuest } from '../navigation';
import { StatusControl } from './StatusControl';
import { UndoButton } from './UndoButton';

// Below this `width / fontScale`, a word of 11 letters does not fit between the two controls.
const MIN_INLINE_CONTROL_WIDTH = 250;

function selectDetail({ guest, isWaitingToSync, hasNote }) {
  if (isWaitingToSync) return 'Not synced';
  if (hasNote) return 'Override note';
  return guest.reject_reason;
}

/** The subtitle has one line, so that a row keeps its height. After a change it has the party size that Undo hides. */
function selectSubtitleProps({ guest, detail, recentChange, isLargeText }) {
  // Large text leaves room for one item.
  if (isLargeText) return { summary: recentChange ? formatPeople(guest.party_size) : detail };
  if (!recentChange) return { detail };
  if (detail || guest.remark) return { summary: formatPeople(guest.party_size), detail };
  return { summary: describeStatusChange(guest.status, guest.party_size) };
}

const ClosedTourRow = memo(function ClosedTourRow({ guest, detail }) {
  return (
    <GuestRow
      guest={guest}
      detail={detail}
      trailing={<StatusChip status={guest.status} checkedInAt={guest.checked_in_at} />}
      onPress={() => openGuest(guest)}
    />
  );
});

const OpenTourRow = memo(function OpenTourRow({
  guest,
  detail,
  recentChange,
  onRequestStatus,
  onOpenStatusSheet,
  onUndo,
}) {
  const isNarrowScreen = useIsNarrowScreen();
  const { width, fontScale } = useWindowSize();
  const isLargeText = fontScale > MAX_CHROME_FONT_SCALE;
  const isControlWrapped = isLargeText && width / fontScale < MIN_INLINE_CONTROL_WIDTH;
  const leadingControl = recentChange?.canUndo ? (
    <UndoButton guest={guest} onUndo={() => onUndo(recentChange)} />
  ) : (
    <PartySizeButton guest={guest} onOpenStatusSheet={onOpenStatusSheet} />
  );

  return (
    <GuestRow
      guest={guest}
      {...selectSubtitleProps({ guest, detail, recentChange, isLargeText })}
      tone={recentChange && STATUS_APPEARANCE[guest.status].tone}
      isCompact={isNarrowScreen}
      isControlWrapped={isControlWrapped}
      leadingControl={leadingControl}
      control={
        <StatusControl
          guest={guest}
          isStacked={isNarrowScreen && !isControlWrapped}
          onRequestStatus={onRequestStatus}
          onOpenStatusSheet={onOpenStatusSheet}
        />
      }
      onPress={() => openGuest(guest)}
      onLongPress={() => onOpenStatusSheet(guest)}
    />
  );
});

/**
 * A guest's row, which opens Guest detail. On an open tour, it also checks in, undoes and opens the status
 * sheet through `statusFlow`, a result of useStatusFlow.
 */
export function CheckInRow({ guest, isTourOpen, statusFlow, isWaitingToSync, hasNote }) {
  const detail = selectDetail({ guest, isWaitingToSync, hasNote });

  if (!isTourOpen) return <ClosedTourRow guest={guest} detail={detail} />;
  return (
    <OpenTourRow
      guest={guest}
      detail={detail}
      recentChange={statusFlow.findRecentChange(guest.id)}
      onRequestStatus={statusFlow.requestStatus}
      onOpenStatusSheet={statusFlow.openStatusSheet}
      onUndo={statusFlow.undoChange}
    />
  );
}
