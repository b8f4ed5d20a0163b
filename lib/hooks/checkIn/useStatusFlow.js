import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { isTransitionAllowed } from '../../domain/transitions';
import { playHaptic } from '../../feedback/haptics';
import { showErrorToast, showToast } from '../../feedback/toasts';
import { formatPeople } from '../../text/counts';
import { joinDetails } from '../../text/details';
import { STATUS_TEXT } from '../../text/statuses';
import { useSession } from '../session/useSession';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Manual status changes, with their prompts and Undo.
 * `prompt` is null or `{ kind, guestId }`, where `kind` is 'status', 'reject' or 'rejected_check_in'.
 */
export function useStatusFlow({ onStatusChanged } = {}) {
  const { changeGuestStatus } = useSession().checkIn;
  const [prompt, setPrompt] = useState(null);
  const lastChangeRef = useRef(null);

  /** Resolves to true when an action was stored. A failure leaves the guest's prompt open. */
  async function storeChange(guest, changeFields) {
    try {
      const change = { tourId: guest.tour_id, guestId: guest.id, kind: 'manual', ...changeFields };
      const action = await changeGuestStatus(change);
      setPrompt((openPrompt) => (openPrompt?.guestId === guest.id ? null : openPrompt));
      if (action) playHaptic('success');
      return action !== null;
    } catch (error) {
      playHaptic('error');
      showErrorToast(error);
      return false;
    }
  }

  /** `fromStatus` is the status to undo, so that Undo cannot erase a later scan or another phone's change. */
  async function undoChange(previousGuest, fromStatus) {
    const { status, reject_reason, full_name } = previousGuest;
    if (await storeChange(previousGuest, { fromStatus, toStatus: status, rejectReason: reject_reason })) {
      showToast({ subject: full_name, message: STATUS_TEXT[status].historyTitle });
    }
  }

  async function applyStatus(guest, toStatus, rejectReason) {
    lastChangeRef.current = { guestId: guest.id, timeMs: Date.now() };
    if (!(await storeChange(guest, { toStatus, rejectReason }))) return;

    showToast({
      subject: guest.full_name,
      message: joinDetails(
        STATUS_TEXT[toStatus].historyTitle,
        toStatus === 'checked_in' && formatPeople(guest.party_size),
      ),
      action: isTransitionAllowed(toStatus, guest.status)
        ? { label: 'Undo', onPress: () => undoChange(guest, toStatus) }
        : null,
    });
    onStatusChanged?.();
  }

  const requestStatus = useLatestCallback((guest, toStatus) => {
    const isRejectedCheckIn = guest.status === 'rejected' && toStatus === 'checked_in';
    if (toStatus === 'rejected') setPrompt({ kind: 'reject', guestId: guest.id });
    else if (isRejectedCheckIn) setPrompt({ kind: 'rejected_check_in', guestId: guest.id });
    else applyStatus(guest, toStatus);
  });

  const openStatusSheet = useLatestCallback((guest) => {
    // The status chip replaces the Check in button, so it receives the second tap of a double tap.
    const lastChange = lastChangeRef.current;
    if (lastChange?.guestId === guest.id && Date.now() - lastChange.timeMs < DOUBLE_TAP_INTERVAL_MS) return;
    setPrompt({ kind: 'status', guestId: guest.id });
  });

  return { prompt, closePrompt: () => setPrompt(null), openStatusSheet, requestStatus, applyStatus };
}
