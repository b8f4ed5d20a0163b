import { useImperativeHandle, useState } from 'react';
import { Portal } from 'react-native-paper';

/** The packaged mock always shows its children, and the real modal never dismisses without native layout. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  // Like the real modal, it renders outside the screen.
  return isPresented && <Portal>{children}</Portal>;
}
