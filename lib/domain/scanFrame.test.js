import { isCodeAtFrame } from './scanFrame';

// On a 390 × 844 screen, the frame is 256 points wide and its center is (195, 380).
const FRAME_AREA = { x: 67, y: 170, width: 256, height: 420 };

it.each([
  ['in the center of the frame', 195, 380, true],
  ['on the line of the frame', 323, 380, true],
  ['centered, on an Android phone tilted by 90°', 251, 422, true],
  ['centered, on an Android phone tilted by 180°', 195, 464, true],
  ['in the cropped part of the image', -50, 380, false],
  ['at the edge of the screen', 380, 380, false],
  ['behind the header', 195, 100, false],
  ['behind the buttons', 195, 780, false],
])('a code %s, at (%i, %i), is at the frame: %s', (_, centerX, centerY, isAtFrame) => {
  const bounds = { origin: { x: centerX - 50, y: centerY - 50 }, size: { width: 100, height: 100 } };

  expect(isCodeAtFrame(bounds, FRAME_AREA)).toBe(isAtFrame);
});

it('accepts a code with empty bounds', () => {
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

  expect(isCodeAtFrame(bounds, FRAME_AREA)).toBe(true);
});
