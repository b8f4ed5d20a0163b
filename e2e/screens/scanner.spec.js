import { formatQrPayload } from '../../lib/domain/qrPayload';
import { SCAN_PAUSE_MS } from '../../lib/domain/scanDebouncer';
import { createBoardingTour } from '../support/boardingDay';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { getTorchSwitch, openScanner, scanPass } from '../support/scannerActions';
import { captureScreen } from '../support/screenshots';

/**
 * Runs in the page. A capture outlasts a banner and pauses decoding, so this disables the banner's timer
 * and reports each code only once.
 */
function freezeBanners(bannerDurationMs) {
  const setBrowserTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs === bannerDurationMs ? 0 : setBrowserTimeout(callback, delayMs, ...parameters);

  const reportedPayloads = new Set();
  const { detect } = window.BarcodeDetector.prototype;
  window.BarcodeDetector.prototype.detect = async function detectNewCodes(image) {
    const newCodes = (await detect.call(this, image)).filter((code) => !reportedPayloads.has(code.rawValue));
    for (const code of newCodes) reportedPayloads.add(code.rawValue);
    return newCodes;
  };
}

/** Starts and ends in Tour overview. */
async function captureBanner(phone, stateName, { guest, expectedText }) {
  await phone.showCode(formatQrPayload(guest));
  await getButton(phone, 'Scan').click();
  await expect(phone.getByRole('alert')).toContainText(expectedText);
  await captureScreen(phone, stateName);
  await getButton(phone, 'Close').click();
}

test('scanner banners', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const { tour, guestsByName } = await createBoardingTour(partner);
  const otherGuest = await api.createGuest(await api.createTour({ name: 'Alfama Food Walk' }));
  const phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await phone.evaluate(freezeBanners, SCAN_PAUSE_MS);

  await captureBanner(phone, 'scanner-valid', {
    guest: guestsByName['Søren Lindqvist'],
    expectedText: 'Party of 3',
  });
  await captureBanner(phone, 'scanner-duplicate', {
    guest: guestsByName['Chloé Dubois'],
    expectedText: 'Already checked in',
  });
  await captureBanner(phone, 'scanner-other-tour', { guest: otherGuest, expectedText: 'Not on this tour' });
});

test('scanner banners with 80-character names', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: LONG_TOUR_NAME });
  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, party_size: 12 });
  const rejectedGuest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME });
  await api.changeGuestStatus(rejectedGuest, 'rejected', {
    rejectReason: 'The booking is unpaid. Call the office.',
  });
  const phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await phone.evaluate(freezeBanners, SCAN_PAUSE_MS);

  await captureBanner(phone, 'scanner-long-names', { guest, expectedText: 'Party of 12' });
  await captureBanner(phone, 'scanner-rejected-long-names', {
    guest: rejectedGuest,
    expectedText: 'Guest is rejected',
  });
});

test('scanner between scans', async ({ partner, openPhone }) => {
  const { tour, guestsByName } = await createBoardingTour(partner);
  const phone = await openPhone({ user: partner.guide });

  await openScanner(phone, tour);
  await expect(phone.getByText('Point the camera at a guest’s QR code')).toBeVisible();
  await captureScreen(phone, 'scanner-ready');

  await phone.setAirplaneMode(true);
  await getTorchSwitch(phone).click();
  await scanPass(phone, guestsByName['Søren Lindqvist']);
  await captureScreen(phone, 'scanner-offline');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Søren Lindqvist'], 'checked_in');
  await phone.setAirplaneMode(false);
  await expect(phone.getByRole('button', { name: /^Checked in twice/ })).toBeVisible();
  await captureScreen(phone, 'scanner-alert');
});

test('scanner without a camera', async ({ partner, openPhone }) => {
  const { tour } = await createBoardingTour(partner);
  const phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);

  for (const [cameraStatus, expectedTitle] of [
    ['prompt', 'Scan guests’ passes'],
    ['denied', 'Camera access is off'],
    ['unavailable', 'The camera isn’t available'],
  ]) {
    phone.setCameraStatus(cameraStatus);
    await getButton(phone, 'Scan').click();
    await expect(phone.getByRole('heading', { name: expectedTitle })).toBeVisible();
    await captureScreen(phone, `scanner-camera-${cameraStatus}`);
    await getButton(phone, 'Close').click();
  }
});

test('scanner of a tour closed on another phone', async ({ partner, openPhone }) => {
  const { tour } = await createBoardingTour(partner);
  const phone = await openPhone({ user: partner.guide });
  await openScanner(phone, tour);

  await partner.secondGuide.api.closeTour(tour.id);

  await expect(phone.getByRole('heading', { name: 'The manifest is closed' })).toBeVisible();
  await captureScreen(phone, 'scanner-closed');
});
