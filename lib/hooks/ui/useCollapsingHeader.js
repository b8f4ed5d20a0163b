import { useState } from 'react';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The scroll offset above which `isCollapsed` is true.
const SCROLL_THRESHOLD = 20;

/**
 * Slides a panel above a list upward as the list scrolls, until the panel's collapsible part is hidden.
 * The list extends under the panel by `collapsibleHeight` and takes that as its top inset, so its size is
 * constant and its rows move only with the drag. `isHidden` says that the collapsible part is not rendered.
 * An `estimatedHeight` that equals its measured height saves a second render of the list.
 */
export function useCollapsingHeader({ isHidden, estimatedHeight }) {
  const [measuredHeight, setMeasuredHeight] = useState(estimatedHeight);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollOffset = useSharedValue(0);
  const collapsibleHeight = isHidden ? 0 : measuredHeight;

  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get(), 0, collapsibleHeight) }],
  }));

  useAnimatedReaction(
    () => scrollOffset.get() > SCROLL_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== Boolean(wasPastThreshold)) scheduleOnRN(setIsScrolled, isPastThreshold);
    },
  );

  return {
    isCollapsed: isHidden || isScrolled,
    collapsibleHeight,
    panelStyle: [{ zIndex: 1, marginBottom: -collapsibleHeight }, slideStyle],
    handleCollapsibleLayout: (event) => setMeasuredHeight(event.nativeEvent.layout.height),
    handleScroll,
  };
}
