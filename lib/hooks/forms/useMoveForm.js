import { useState } from 'react';

import { useSession } from '../session/useSession';
import { createGuestIdentity } from './guestIdentity';
import { useFixedRequest } from './useFixedRequest';

/** `onSuccess(guest, movedGuest)` may leave the screen. */
export function useMoveForm(onSuccess) {
  const { moveGuest } = useSession().bookings;
  const [{ id, qr_token }] = useState(createGuestIdentity);
  const [targetTourId, setTargetTourId] = useState(null);
  const [sentGuest, setSentGuest] = useState(null);

  function sendMove(guest) {
    setSentGuest(guest);
    return moveGuest(guest, { id, tour_id: targetTourId, qr_token });
  }

  const request = useFixedRequest(sendMove, (movedGuest) => onSuccess(sentGuest, movedGuest));

  function selectTour(tourId) {
    setTargetTourId(tourId);
    request.clearSubmitError();
  }

  // The move removes the guest from the tour cache before the request settles.
  return { request, targetTourId, selectTour, retainedGuest: request.isLocked ? sentGuest : null };
}
