export const SCAN_PAUSE_MS = 1500;

// The camera reports a visible code about every 500 ms and has no event for a code leaving the frame.
const CODE_ABSENCE_MS = 1500;

/** Accepts each presentation of a code once, and no code during the pause after a result. */
export function createScanDebouncer() {
  const lastSeenMsByAcceptedPayload = new Map();
  let pauseEndMs = 0;

  function acceptPayload(payload, nowMs) {
    for (const [acceptedPayload, lastSeenMs] of lastSeenMsByAcceptedPayload) {
      if (nowMs - lastSeenMs >= CODE_ABSENCE_MS) lastSeenMsByAcceptedPayload.delete(acceptedPayload);
    }

    if (lastSeenMsByAcceptedPayload.has(payload)) {
      lastSeenMsByAcceptedPayload.set(payload, nowMs);
      return false;
    }
    if (nowMs < pauseEndMs) return false;

    lastSeenMsByAcceptedPayload.set(payload, nowMs);
    pauseEndMs = nowMs + SCAN_PAUSE_MS;
    return true;
  }

  return { acceptPayload };
}
