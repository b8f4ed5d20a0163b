import fs from 'node:fs';

import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_TOUR_NAME } from '../support/longNames';

/** Runs in the page, which has a QR decoder. Returns the payload and the colors in and around the code. */
async function inspectQrImage(imageBase64) {
  // A payload takes at least 33 modules a side, which overestimates the width of a quiet zone.
  const QUIET_ZONE_RATIO = 4 / 33;
  // Pixels on the code's edge are antialiased.
  const EDGE_WIDTH = 2;

  const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${imageBase64}`)).blob());
  const [{ rawValue, boundingBox }] = await new window.BarcodeDetector().detect(bitmap);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d', {
    willReadFrequently: true,
  });
  context.drawImage(bitmap, 0, 0);

  function expandCodeBox(margin) {
    const { x, y, width, height } = boundingBox;
    return [x - margin, y - margin, width + 2 * margin, height + 2 * margin].map(Math.round);
  }

  function findDarkestValue(box) {
    return context.getImageData(...box).data.reduce((darkest, value) => Math.min(darkest, value));
  }

  const darkestCodeValue = findDarkestValue(expandCodeBox(0));
  context.fillStyle = 'white';
  context.fillRect(...expandCodeBox(EDGE_WIDTH));
  const darkestQuietZoneValue = findDarkestValue(expandCodeBox(boundingBox.width * QUIET_ZONE_RATIO));
  return { payload: rawValue, darkestCodeValue, darkestQuietZoneValue };
}

let page, guest;

test.beforeEach(async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  guest = await api.createGuest(
    await api.createTour({ name: LONG_TOUR_NAME, meeting_point: 'Pier W '.repeat(17).trim() }),
  );
  page = await openApp({
    user: partner.supervisor,
    colorScheme: 'dark',
    path: `/tours/${guest.tour_id}/guests/${guest.id}/pass?isNewGuest=true`,
  });
  await page.getByRole('img', { name: 'QR code for José Díaz' }).waitFor();
});

async function downloadSharedImage() {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share image').click(),
  ]);
  return fs.readFileSync(await download.path());
}

for (const [imageName, captureImage] of [
  ['shown', () => page.screenshot()],
  ['shared', downloadSharedImage],
]) {
  test(`the pass ${imageName} in the dark theme decodes, black on white with a quiet zone`, async () => {
    const image = await captureImage();

    const qrImage = await page.evaluate(inspectQrImage, image.toString('base64'));

    expect(qrImage).toEqual({
      payload: `TG1.${guest.tour_id}.${guest.qr_token}`,
      darkestCodeValue: 0,
      darkestQuietZoneValue: 255,
    });
  });
}

test('the whole code shows without scrolling at 320 × 640, with the longest texts', async () => {
  await page.setViewportSize({ width: 320, height: 640 });

  await expect(page.getByRole('img', { name: 'QR code for José Díaz' })).toBeInViewport({ ratio: 1 });
});
