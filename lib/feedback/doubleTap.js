import { createStore } from 'zustand/vanilla';

import { SIZE } from '../theme';

const DOUBLE_TAP_INTERVAL_MS = 500;
export const MAX_TAP_DISTANCE = SIZE.touchTarget / 2;

export const doubleTapStore = createStore(() => ({ blockedPoint: null }));

function isPointBlocked({ pageX, pageY }) {
  const { blockedPoint } = doubleTapStore.getState();
  return (
    blockedPoint !== null &&
    Math.abs(pageX - blockedPoint.pageX) < MAX_TAP_DISTANCE &&
    Math.abs(pageY - blockedPoint.pageY) < MAX_TAP_DISTANCE
  );
}

/** Blocks taps around the point for DOUBLE_TAP_INTERVAL_MS, or until another point is blocked. */
export function blockRepeatTap({ pageX, pageY }) {
  // A press from a keyboard or a screen reader has no position.
  if (!pageX && !pageY) return;

  const blockedPoint = { pageX, pageY };
  doubleTapStore.setState({ blockedPoint });
  setTimeout(() => {
    if (doubleTapStore.getState().blockedPoint === blockedPoint)
      doubleTapStore.setState({ blockedPoint: null });
  }, DOUBLE_TAP_INTERVAL_MS);
}

/** Returns a press handler that calls `onPress` once for a double tap. */
export function guardPress(onPress) {
  return (event) => {
    const point = event?.nativeEvent ?? {};
    // While the JavaScript thread is busy, the second tap arrives before DoubleTapGuard has rendered.
    if (isPointBlocked(point)) return;
    blockRepeatTap(point);
    onPress();
  };
}
