import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { disableTimers } from './timers';

const TAP_INTERVAL_MS = 300;
// The value in lib/feedback/doubleTap.js, which cannot be imported without React Native.
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Waits until `locator` is stable and receives input, and returns its center as [x, y]. */
export async function getTapPoint(locator) {
  // Playwright would scroll to a control whose sheet is still opening, and leave the sheet displaced.
  await expect(locator).toBeInViewport({ ratio: 0.99 });
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Taps `points` at a fixed interval. Like a finger, it does not wait for the app to handle a tap. */
export function tapPoints(page, points) {
  return Promise.all(
    points.map(async (point, index) => {
      await waitForTimeout(index * TAP_INTERVAL_MS);
      await page.touchscreen.tap(...point);
    }),
  );
}

export async function sendDoubleTap(locator) {
  const point = await getTapPoint(locator);
  await tapPoints(locator.page(), [point, point]);
}

/** A double tap whose second tap follows the removal of `locator`. The app's interval is frozen for that wait. */
export async function sendDoubleTapAcrossRemoval(locator) {
  const page = locator.page();
  const point = await getTapPoint(locator);
  await disableTimers(page, DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(...point);
  await expect(locator).toBeHidden();
  await page.touchscreen.tap(...point);
}
