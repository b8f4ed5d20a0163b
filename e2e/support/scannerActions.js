import { formatQrPayload } from '../../lib/domain/qrPayload';
import { getButton, openTourOverview } from './checkInActions';

export const BANNER_COLORS = {
  green: 'rgb(21, 128, 61)',
  amber: 'rgb(251, 191, 36)',
  red: 'rgb(200, 30, 58)',
};

export async function openScanner(page, tour) {
  await openTourOverview(page, tour);
  await getButton(page, 'Scan').click();
}

/** Runs in the page. A banner lasts 1.5 s, so polling for it from the test process could miss it. */
function observeNextBanner() {
  window.nextScanBanner = null;
  const observer = new MutationObserver(() => {
    const banner = [...document.querySelectorAll('[role=alert]')].find((alert) => alert.checkVisibility());
    if (!banner) return;
    const textLines = banner.firstChild.lastChild.children;
    const [title, ...details] = [...textLines].map((line) => line.textContent);
    window.nextScanBanner = {
      color: getComputedStyle(banner).backgroundColor,
      title,
      detail: details.join(' · '),
    };
    observer.disconnect();
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

/** Shows a QR image to the camera until it is read. Returns its banner as `{ color, title, detail }`. */
export async function scanCode(page, payload) {
  await getTorchSwitch(page).waitFor();
  await page.evaluate(observeNextBanner);
  await page.showCode(payload);
  const bannerHandle = await page.waitForFunction(() => window.nextScanBanner);
  page.hideCode();
  await page.getByRole('button', { name: /^Last scan/ }).waitFor();
  return bannerHandle.jsonValue();
}

export function scanPass(page, guest) {
  return scanCode(page, formatQrPayload(guest));
}

export function getTorchSwitch(page) {
  return page.getByRole('switch', { name: 'Torch' });
}

/** Resolves when the decoder has found exactly `codeCount` codes in `frameCount` more camera images. */
export function waitForDecodedFrames(page, expectedCounts) {
  return page.evaluate(({ codeCount, frameCount }) => {
    const { promise, resolve } = Promise.withResolvers();
    const { detect } = window.BarcodeDetector.prototype;
    let decodedFrameCount = 0;
    window.BarcodeDetector.prototype.detect = async function countDecodedFrames(image) {
      const codes = await detect.call(this, image);
      if (codes.length === codeCount) decodedFrameCount += 1;
      if (decodedFrameCount === frameCount) resolve();
      return codes;
    };
    return promise;
  }, expectedCounts);
}
