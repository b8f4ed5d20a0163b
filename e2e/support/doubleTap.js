import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

// Long enough for a sheet to close and for the next screen to render between the taps.
const TAP_INTERVAL_MS = 300;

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
