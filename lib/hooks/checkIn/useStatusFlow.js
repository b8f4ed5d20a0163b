import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { playHaptic } from '../../feedback/haptics';
import { showErrorToast } from '../../feedback/toasts';
import { describeStatusChange } from '../../text/statuses';
import { useSession } from '../session/useSession';
import { useRecentChanges } from './useRecentChanges';

function confirmChange(guest, toStatus) {
  playHaptic('success');
  AccessibilityInfo.announceForAccessibility(
    `${guest.full_name}: ${describeStatusChange(toStatus, guest.party_size)}`,
  );
}

/**
 * Manual status changes, with their prompts and Undo.
 * `prompt` is null or `{ kind, guestId, baseVersion }`. `kind` is 'status', 'reject' or 'rejected_check_in'.
 */
export function useStatusFlow({ onStatusChanged } = {}) {
  const { changeGuestStatus, undoStatusChange } = useSession().checkIn;
  const [prompt, setPrompt] = useState(null);
  const { recentChanges, addRecentChange } = useRecentChanges();

  /** Resolves to the action that `storeAction` stored, or to null. A failure leaves the guest's prompt open. */
  async function storeChange(guest, storeAction) {
    try {
      const action = await storeAction();
      if (prompt) setPrompt((openPrompt) => (openPrompt?.guestId === guest.id ? null : openPrompt));
      if (action) confirmChange(guest, action.payload.to_status);
      return action;
    } catch (error) {
      playHaptic('error');
      showErrorToast(error);
      return null;
    }
  }

  function findRecentChange(guestId) {
    return recentChanges.find(({ previousGuest }) => previousGuest.id === guestId);
  }

  const undoChange = useLatestCallback(({ action, previousGuest }) =>
    storeChange(previousGuest, () => undoStatusChange(action, previousGuest)),
  );

  /** A change that arrives while a prompt is open counts as unseen, because the prompt may hide it. */
  function getBaseVersion(guest) {
    return prompt?.guestId === guest.id ? prompt.baseVersion : guest.version;
  }

  function showPrompt(kind, guest) {
    setPrompt({ kind, guestId: guest.id, baseVersion: getBaseVersion(guest) });
  }

  async function applyStatus(guest, toStatus, rejectReason) {
    const change = {
      tourId: guest.tour_id,
      guestId: guest.id,
      kind: 'manual',
      toStatus,
      rejectReason,
      baseVersion: getBaseVersion(guest),
    };
    const onStored = (storedAction) => addRecentChange(storedAction, guest);
    const action = await storeChange(guest, () => changeGuestStatus(change, { onStored }));

    if (action) onStatusChanged?.();
  }

  const requestStatus = useLatestCallback((guest, toStatus) => {
    const isRejectedCheckIn = guest.status === 'rejected' && toStatus === 'checked_in';
    if (toStatus === 'rejected') showPrompt('reject', guest);
    else if (isRejectedCheckIn) showPrompt('rejected_check_in', guest);
    else applyStatus(guest, toStatus);
  });

  const openStatusSheet = useLatestCallback((guest) => showPrompt('status', guest));

  return {
    prompt,
    closePrompt: () => setPrompt(null),
    openStatusSheet,
    requestStatus,
    applyStatus,
    findRecentChange,
    undoChange,
  };
}
