import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { create as createStoreHook } from 'zustand';

const useAnchorStore = createStoreHook(() => ({ anchors: [] }));

/**
 * Returns the `onLayout` handler for a view at the bottom of the screen, such as a footer or a sheet.
 * Toasts stay above that view, plus `margin`, while its screen is in front.
 */
export function useToastAnchor(margin = 0) {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const anchor = { height };
      useAnchorStore.setState(({ anchors }) => ({ anchors: [...anchors, anchor] }));
      return () =>
        useAnchorStore.setState(({ anchors }) => ({ anchors: anchors.filter((other) => other !== anchor) }));
    }, [height]),
  );

  return (event) => setHeight(event.nativeEvent.layout.height + margin);
}

/** The height of the tallest anchor, or 0 when the screen has none. */
export function useToastAnchorHeight() {
  return useAnchorStore(({ anchors }) => Math.max(0, ...anchors.map((anchor) => anchor.height)));
}
