import { useMemo, useState } from 'react';

import { classifyLines, selectLines } from '../../domain/pastedGuests/preview';
import { countFreeSeats } from '../../domain/totals';
import { useSession } from '../session/useSession';
import { createGuestIdentity } from './guestIdentity';
import { useFixedRequest } from './useFixedRequest';

function buildRows(lines) {
  return selectLines(lines, 'ready').map(({ values }) => ({ ...createGuestIdentity(), ...values }));
}

/** Compares the lines of `draft` with the tour, and adds the ready ones. `onSuccess` takes the guests and lines. */
export function useBatchPreview(draft, tourView, onSuccess) {
  const { createGuests } = useSession().bookings;
  const { parsedLines, corrections } = draft;
  const [sentBatch, setSentBatch] = useState(null);

  const currentLines = useMemo(
    () => classifyLines(parsedLines, corrections, tourView.guests),
    [parsedLines, corrections, tourView.guests],
  );

  function sendBatch(batch) {
    setSentBatch(batch);
    return createGuests(tourView.tour.id, batch.rows);
  }

  const request = useFixedRequest(sendBatch, (guests) => onSuccess(guests, sentBatch.lines));
  // The sent guests can reach the tour cache before the request settles, and would count as already booked.
  const { lines, freeSeatCount } = request.isLocked
    ? sentBatch
    : { lines: currentLines, freeSeatCount: countFreeSeats(tourView.tour, tourView.totals) };

  function addReadyLines() {
    request.submitRequest(request.isLocked ? sentBatch : { lines, freeSeatCount, rows: buildRows(lines) });
  }

  return { lines, freeSeatCount, request, addReadyLines };
}
