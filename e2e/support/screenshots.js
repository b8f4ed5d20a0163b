import fs from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { setFontScale } from './fontScale';
import { AUDITED_VARIANTS, CAPTURED_VARIANTS, INITIAL_VARIANT } from './screenVariants';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const STABILITY_INTERVAL_MS = 100;

/** Sheets and toasts are animated from JavaScript, so this waits for two identical frames. */
async function takeStableScreenshot(page) {
  let image = Buffer.alloc(0);
  async function isImageUnchanged() {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    return image.equals(previousImage);
  }
  await expect.poll(isImageUnchanged, { intervals: [STABILITY_INTERVAL_MS] }).toBe(true);
  return image;
}

/** A click or a resize can scroll a view with `overflow: hidden`, such as a sheet's container. A phone cannot. */
function resetHiddenOverflowScroll() {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

/** Switches the page to `variant`, and returns its screenshot once the animations have ended. */
async function renderVariant(page, { colorScheme, viewport, fontScale }) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setFontScale(page, fontScale);
  await page.evaluate(resetHiddenOverflowScroll);
  return takeStableScreenshot(page);
}

async function expectNoSeriousViolations(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(seriousViolations, `axe violations in ${label}`).toEqual([]);
}

/** Fails the test on a serious or critical axe violation in either theme. */
export async function auditScreen(page) {
  for (const variant of AUDITED_VARIANTS) {
    await renderVariant(page, variant);
    await expectNoSeriousViolations(page, `the ${variant.name} theme`);
  }
}

/** Writes screenshots/<stateName>-<variant>.png for each captured variant, and audits both themes with axe. */
export async function captureScreen(page, stateName) {
  fs.mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  for (const variant of CAPTURED_VARIANTS) {
    const fileName = `${stateName}-${variant.name}.png`;
    fs.writeFileSync(path.join(SCREENSHOT_DIRECTORY, fileName), await renderVariant(page, variant));
    if (AUDITED_VARIANTS.includes(variant)) await expectNoSeriousViolations(page, fileName);
  }
  // The test continues in the initial variant.
  if (CAPTURED_VARIANTS.at(-1) !== INITIAL_VARIANT) await renderVariant(page, INITIAL_VARIANT);
}
