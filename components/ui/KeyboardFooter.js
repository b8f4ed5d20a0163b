import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { useToastHeight } from '../../lib/hooks/ui/useToastHeight';
import { SPACING } from '../../lib/theme';
import { Footer } from './Footer';

/**
 * A form's footer. It stays above the keyboard, which then covers its safe-area padding, and it grows to hold
 * a toast, which would otherwise cover a field.
 */
export function KeyboardFooter({ onLayout, children }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const toastHeight = useToastHeight();
  const coveredPadding = Math.max(bottom - SPACING.md, 0);
  const keyboardOffset = Math.max(keyboardHeight - coveredPadding, 0);
  // Lowers the toast onto its placeholder, past its own margin and the footer's padding.
  const toastOffset = keyboardOffset - toastHeight - 2 * SPACING.md;

  return (
    <KeyboardStickyView offset={{ opened: coveredPadding }} onLayout={onLayout}>
      <Footer toastOffset={toastOffset}>
        {toastHeight > 0 && <View testID="toast-placeholder" style={{ height: toastHeight }} />}
        {children}
      </Footer>
    </KeyboardStickyView>
  );
}
