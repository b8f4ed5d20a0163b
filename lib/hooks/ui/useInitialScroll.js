import { useRef, useState } from 'react';

/**
 * Centers one direct child of a scroll view, when its first layout puts it below the viewport.
 * Later layouts never scroll, so the position survives a refresh and a return from another screen.
 * Only the first value of `isEnabled` counts.
 */
export function useInitialScroll({ isEnabled }) {
  const [isInitiallyEnabled] = useState(isEnabled);
  const scrollViewRef = useRef(null);
  const layoutsRef = useRef({ viewport: null, target: null });

  function storeFirstLayout(name, event) {
    if (!isInitiallyEnabled || layoutsRef.current[name]) return;
    layoutsRef.current[name] = event.nativeEvent.layout;

    const { viewport, target } = layoutsRef.current;
    if (viewport && target && target.y + target.height > viewport.height) {
      const margin = Math.max(viewport.height - target.height, 0) / 2;
      scrollViewRef.current.scrollTo({ y: target.y - margin, animated: false });
    }
  }

  return {
    scrollViewRef,
    handleViewportLayout: (event) => storeFirstLayout('viewport', event),
    handleTargetLayout: (event) => storeFirstLayout('target', event),
  };
}
