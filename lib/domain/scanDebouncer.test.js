import { createScanDebouncer } from './scanDebouncer';

const FRAME_INTERVAL_MS = 500;

let acceptedScans;
let debouncer;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  acceptedScans = [];
  debouncer = createScanDebouncer({
    isTourPass: (code) => code !== 'x',
    onAccept: (code) => acceptedScans.push(`${code} at ${Date.now()}`),
  });
});

/** Each frame is a string with one letter per reported code. `x` is a foreign code. */
function listAcceptedScans(frames) {
  for (const frame of frames) {
    for (const code of frame) debouncer.reportPayload(code);
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
  return acceptedScans;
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

it('accepts a foreign code 300 ms after its only report', () => {
  expect(listAcceptedScans(['x'])).toEqual(['x at 300']);
});

it.each(['xA', 'Ax'])('accepts only the pass while the codes %s stay in view', (frame) => {
  expect(listAcceptedScans(Array(20).fill(frame))).toEqual(['A at 0']);
});

it('accepts only the pass when most frames report just the foreign code', () => {
  expect(listAcceptedScans(['xA', 'x', 'x', 'x', 'x', 'x'])).toEqual(['A at 0']);
});

it('accepts a foreign code that stays for 3 s after the pass has left', () => {
  expect(listAcceptedScans(['xA', ...Array(8).fill('x')])).toEqual(['A at 0', 'x at 3000']);
});

it('accepts the foreign code of the next guest when the pause ends', () => {
  expect(listAcceptedScans(['A', 'x', 'x', 'x'])).toEqual(['A at 0', 'x at 1500']);
});

it('does not accept a waiting foreign code after cancelTimers', () => {
  debouncer.reportPayload('x');

  debouncer.cancelTimers();
  jest.runAllTimers();

  expect(acceptedScans).toEqual([]);
});

it('accepts a pass once when it leaves the frame and returns', () => {
  debouncer.reportPayload('A');
  jest.advanceTimersByTime(1000);
  debouncer.retainAcceptedPayload('A');
  jest.advanceTimersByTime(1000);

  debouncer.reportPayload('A');

  expect(acceptedScans).toEqual(['A at 0']);
});
