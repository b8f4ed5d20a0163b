import { createScanDebouncer } from './scanDebouncer';

const FRAME_INTERVAL_MS = 500;

/** Each frame is a string with one letter per visible code. */
function listAcceptedScans(frames) {
  const { acceptPayload } = createScanDebouncer();
  return frames.flatMap((frame, frameIndex) => {
    const nowMs = frameIndex * FRAME_INTERVAL_MS;
    return [...frame].filter((code) => acceptPayload(code, nowMs)).map((code) => `${code} at ${nowMs}`);
  });
}

it('accepts a code once while it is in every frame for 5 s', () => {
  expect(listAcceptedScans(Array(11).fill('A'))).toEqual(['A at 0']);
});

it('accepts a code again after it has left the frame', () => {
  expect(listAcceptedScans(['A', 'A', '', '', 'A'])).toEqual(['A at 0', 'A at 2000']);
});

it('ignores one frame in which a visible code is not decoded', () => {
  expect(listAcceptedScans(['A', 'A', 'A', 'A', '', 'A'])).toEqual(['A at 0']);
});

it('accepts the next code when the 1.5 s pause ends', () => {
  expect(listAcceptedScans(['A', 'B', 'B', 'B'])).toEqual(['A at 0', 'B at 1500']);
});

it('accepts each of two codes once while both are in every frame', () => {
  expect(listAcceptedScans(Array(11).fill('AB'))).toEqual(['A at 0', 'B at 1500']);
});
