import { useWindowSize } from './useWindowSize';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
