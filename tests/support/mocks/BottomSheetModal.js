import { useImperativeHandle, useState } from 'react';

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

  return isPresented ? children : null;
}
