import { useWindowSize } from './useWindowSize';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, and on any phone whose text size leaves as little height. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowSize();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
