import { MAX_CHROME_FONT_SCALE } from '../../theme';
import { useWindowSize } from './useWindowSize';

/** True when content text has outgrown the capped chips and buttons, and needs the width beside them. */
export function useIsLargeText() {
  return useWindowSize().fontScale > MAX_CHROME_FONT_SCALE;
}
