import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../lib/theme';
import { Footer } from './Footer';

/** A footer that stays above the keyboard, which then covers its safe-area padding. */
export function KeyboardFooter({ onLayout, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: Math.max(bottom - SPACING.md, 0) }} onLayout={onLayout}>
      <Footer>{children}</Footer>
    </KeyboardStickyView>
  );
}
