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
 * `prompt` is null or `{ kind, guestId, baseVersion }`. `kind` is 'status', 'reject' or 'rejected_check_in'.
 */
export function useStatusFlow({ onStatusChanged } = {}) {
  const { changeGuestStatus, undoStatusChange } = useSession().checkIn;
  const [prompt, setPrompt] = useState(null);
  const lastChangeRef = useRef(null);

  /** Resolves to the action that `storeAction` stored, or to null. A failure leaves the guest's prompt open. */
  async function storeChange(guest, storeAction) {
    try {
      const action = await storeAction();
      setPrompt((openPrompt) => (openPrompt?.guestId === guest.id ? null : openPrompt));
      if (action) playHaptic('success');
      return action;
    } catch (error) {
      playHaptic('error');
      showErrorToast(error);
      return null;
    }
  }

  async function undoChange(action, previousGuest) {
    if (await storeChange(previousGuest, () => undoStatusChange(action, previousGuest))) {
      showToast({
        subject: previousGuest.full_name,
        message: STATUS_TEXT[previousGuest.status].historyTitle,
      });
    }
  }

  /** A change that arrives while a prompt is open counts as unseen, because the prompt may hide it. */
  function getBaseVersion(guest) {
    return prompt?.guestId === guest.id ? prompt.baseVersion : guest.version;
  }

  function showPrompt(kind, guest) {
    setPrompt({ kind, guestId: guest.id, baseVersion: getBaseVersion(guest) });
  }

  async function applyStatus(guest, toStatus, rejectReason) {
    lastChangeRef.current = { guestId: guest.id, timeMs: Date.now() };
    const change = {
      tourId: guest.tour_id,
      guestId: guest.id,
      kind: 'manual',
      toStatus,
      rejectReason,
      baseVersion: getBaseVersion(guest),
    };
    const action = await storeChange(guest, () => changeGuestStatus(change));
    if (!action) return;

    showToast({
      subject: guest.full_name,
      message: joinDetails(
        STATUS_TEXT[toStatus].historyTitle,
        toStatus === 'checked_in' && formatPeople(guest.party_size),
      ),
      action: isTransitionAllowed(toStatus, guest.status)
        ? { label: 'Undo', onPress: () => undoChange(action, guest) }
        : null,
    });
    onStatusChanged?.();
  }

  const requestStatus = useLatestCallback((guest, toStatus) => {
    const isRejectedCheckIn = guest.status === 'rejected' && toStatus === 'checked_in';
    if (toStatus === 'rejected') showPrompt('reject', guest);
    else if (isRejectedCheckIn) showPrompt('rejected_check_in', guest);
    else applyStatus(guest, toStatus);
  });

  const openStatusSheet = useLatestCallback((guest) => {
    // The status chip replaces the Check in button, so it receives the second tap of a double tap.
    const lastChange = lastChangeRef.current;
    if (lastChange?.guestId === guest.id && Date.now() - lastChange.timeMs < DOUBLE_TAP_INTERVAL_MS) return;
    showPrompt('status', guest);
  });

  return { prompt, closePrompt: () => setPrompt(null), openStatusSheet, requestStatus, applyStatus };
}
