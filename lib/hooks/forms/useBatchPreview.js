import { useMemo, useRef, useState } from 'react';

import { classifyLines, selectLines } from '../../domain/pastedGuests/preview';
import { countFreeSeats } from '../../domain/totals';
import { useSession } from '../session/useSession';
import { createGuestIdentity } from './guestIdentity';
import { useFixedRequest } from './useFixedRequest';

/** Compares the lines of `draft` with the tour, and adds the ready ones. `onSuccess` takes the guests and lines. */
export function useBatchPreview(draft, tourView, onSuccess) {
  const { createGuests } = useSession().bookings;
  const { parsedLines, corrections } = draft;
  const [sentBatch, setSentBatch] = useState(null);

  const identitiesRef = useRef(new Map());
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

  /** A row keeps its identity for every retry, because a request that is reported missing may still arrive. */
  function buildRow({ row, values }) {
    const identitiesByKey = identitiesRef.current;
    if (!identitiesByKey.has(row.key)) identitiesByKey.set(row.key, createGuestIdentity());
    return { ...identitiesByKey.get(row.key), ...values };
  }

  function addReadyLines() {
    request.submitRequest(
      request.isLocked
        ? sentBatch
        : { lines, freeSeatCount, rows: selectLines(lines, 'ready').map(buildRow) },
    );
  }

  return { lines, freeSeatCount, request, addReadyLines };
}
