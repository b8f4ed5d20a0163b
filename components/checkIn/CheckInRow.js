import { memo } from 'react';

import { useIsLargeText } from '../../lib/hooks/ui/useIsLargeText';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { formatPeople } from '../../lib/text/counts';
import { describeStatusChange } from '../../lib/text/statuses';
import { STATUS_APPEARANCE } from '../../lib/theme';
import { GuestRow } from '../guestParts/GuestRow';
import { PartySizeButton } from '../guestParts/PartySizeTile';
import { StatusChip } from '../guestParts/StatusChip';
import { openGuest } from '../navigation';
import { StatusControl } from './StatusControl';
import { UndoButton } from './UndoButton';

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
  const isLargeText = useIsLargeText();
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
      leadingControl={leadingControl}
      control={
        <StatusControl
          guest={guest}
          isStacked={isNarrowScreen}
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
