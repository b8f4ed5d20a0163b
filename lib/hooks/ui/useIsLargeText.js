import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '../../theme';

/** True when content text has outgrown the capped chips and buttons, and needs the width beside them. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
