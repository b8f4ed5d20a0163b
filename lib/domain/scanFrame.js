// On each side of the frame. A tilted Android phone reports bounds rotated about the center of the view.
const FRAME_MARGIN_RATIO = 0.15;

/**
 * True when the center of a code's `bounds` is at the frame, which is the largest centered square of `frameArea`.
 * The camera decodes its whole image, including the cropped and covered parts. Empty bounds have no position.
 */
export function isCodeAtFrame(bounds, frameArea) {
  if (!bounds?.size.width) return true;

  const { origin, size } = bounds;
  const { x, y, width, height } = frameArea;
  const offsetX = origin.x + size.width / 2 - (x + width / 2);
  const offsetY = origin.y + size.height / 2 - (y + height / 2);
  const maxOffset = Math.min(width, height) * (0.5 + FRAME_MARGIN_RATIO);
  return Math.abs(offsetX) <= maxOffset && Math.abs(offsetY) <= maxOffset;
}
