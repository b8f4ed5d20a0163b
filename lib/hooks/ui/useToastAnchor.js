import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { create as createStoreHook } from 'zustand';

const useAnchorStore = createStoreHook(() => ({ anchors: [] }));

/**
 * Returns the `onLayout` handler for a view at the bottom of the screen, such as a footer or a sheet.
 * Toasts stay above that view, plus `margin`, while its screen is in front.
 */
export function useToastAnchor(margin = 0) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || height === 0) return undefined;
    const anchor = { height: height + margin };
    useAnchorStore.setState(({ anchors }) => ({ anchors: [...anchors, anchor] }));
    return () =>
      useAnchorStore.setState(({ anchors }) => ({ anchors: anchors.filter((other) => other !== anchor) }));
  }, [isFocused, height, margin]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** The height of the tallest anchor, or 0 when the screen has none. */
export function useToastAnchorHeight() {
  return useAnchorStore(({ anchors }) => Math.max(0, ...anchors.map((anchor) => anchor.height)));
}
