export const SCAN_PAUSE_MS = 1500;

// The camera reports codes one at a time, so a foreign code waits for a pass that may be beside it.
export const FOREIGN_CODE_DELAY_MS = 300;

// Android reports only one code per image, so a pass beside a foreign code can go unreported for seconds.
const FOREIGN_CODE_SUPPRESSION_MS = 3000;

// The camera reports a visible code at least every 500 ms and has no event for a code leaving the frame.
const CODE_ABSENCE_MS = 1500;

/**
 * Calls `onAccept(payload)` once for each presentation of a code, and never during the pause after a result.
 * A foreign code is one for which `isTourPass(payload)` is false. It is ignored beside a pass of the tour.
 */
export function createScanDebouncer({ isTourPass, onAccept }) {
  let visibleCodes = [];
  let pauseEndMs = 0;

  function acceptCodeIfDue(code, nowMs) {
    if (code.isAccepted || nowMs < Math.max(code.dueMs, pauseEndMs)) return;
    code.isAccepted = true;
    pauseEndMs = nowMs + SCAN_PAUSE_MS;
    onAccept(code.payload);
  }

  function addCode(payload, nowMs) {
    const isForeign = !isTourPass(payload);
    const dueMs = isForeign ? nowMs + FOREIGN_CODE_DELAY_MS : nowMs;
    const code = { payload, isForeign, dueMs, isAccepted: false };
    if (isForeign) code.timer = setTimeout(() => acceptCodeIfDue(code, dueMs), FOREIGN_CODE_DELAY_MS);
    visibleCodes.push(code);
    return code;
  }

  function suppressForeignCodes(nowMs) {
    for (const code of visibleCodes) {
      if (code.isForeign) code.dueMs = nowMs + FOREIGN_CODE_SUPPRESSION_MS;
    }
  }

  function findVisibleCode(payload, nowMs) {
    visibleCodes = visibleCodes.filter(({ lastSeenMs }) => nowMs - lastSeenMs < CODE_ABSENCE_MS);
    return visibleCodes.find((code) => code.payload === payload);
  }

  function reportPayload(payload) {
    const nowMs = performance.now();
    const code = findVisibleCode(payload, nowMs) ?? addCode(payload, nowMs);
    code.lastSeenMs = nowMs;
    if (!code.isForeign) suppressForeignCodes(nowMs);
    acceptCodeIfDue(code, nowMs);
  }

  /** For a code outside the frame. An accepted pass that leaves it and returns is the same presentation. */
  function retainAcceptedPayload(payload) {
    const nowMs = performance.now();
    const code = findVisibleCode(payload, nowMs);
    if (code?.isAccepted) code.lastSeenMs = nowMs;
  }

  function cancelTimers() {
    for (const code of visibleCodes) clearTimeout(code.timer);
  }

  return { reportPayload, retainAcceptedPayload, cancelTimers };
}
