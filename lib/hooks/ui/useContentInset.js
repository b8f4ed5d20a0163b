import { SIZE, SPACING } from '../../theme';
import { useWindowSize } from './useWindowSize';

/** The space on each side of a screen's content: `minInset` on a phone, and what centers it on a tablet. */
export function useContentInset(minInset = SPACING.lg, maxWidth = SIZE.maxContentWidth) {
  return Math.max((useWindowSize().width - maxWidth) / 2, minInset);
}
