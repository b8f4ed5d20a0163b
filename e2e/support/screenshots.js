import path from 'node:path';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export const COLOR_SCHEMES = ['light', 'dark'];

/** Writes screenshots/<name>.png. */
export async function saveScreenshot(page, name) {
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}
