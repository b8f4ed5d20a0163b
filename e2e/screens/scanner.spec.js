import { formatQrPayload } from '../../lib/domain/qrPayload';
import { SCAN_PAUSE_MS } from '../../lib/domain/scanDebouncer';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_REMARK, LONG_TOUR_NAME } from '../support/longNames';
import { createSampleTour } from '../support/sampleTours';
import { getTorchSwitch, openScanner, scanPass } from '../support/scannerActions';
import { captureScreen } from '../support/screenshots';
import { disableTimers } from '../support/timers';

/** Runs in the page. */
function reportEachCodeOnce() {
  const reportedPayloads = new Set();
  const { detect } = window.BarcodeDetector.prototype;
  window.BarcodeDetector.prototype.detect = async function detectNewCodes(image) {
    const newCodes = (await detect.call(this, image)).filter((code) => !reportedPayloads.has(code.rawValue));
    for (const code of newCodes) reportedPayloads.add(code.rawValue);
    return newCodes;
  };
}

/** A capture exceeds SCAN_PAUSE_MS and pauses decoding, after which the same code would be scanned again. */
async function disableBannerTimeout(page) {
  await disableTimers(page, SCAN_PAUSE_MS);
  await page.evaluate(reportEachCodeOnce);
}

/** Starts and ends in Tour overview. */
async function captureBanner(page, stateName, { guest, expectedText }) {
  await page.showCode(formatQrPayload(guest));
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('alert')).toContainText(expectedText);
  await captureScreen(page, stateName);
  await getButton(page, 'Close').click();
}

test('scanner banners', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const { tour, guestsByName } = await createSampleTour(partner);
  const otherGuest = await api.createGuest(await api.createTour({ name: 'Alfama Food Walk' }));
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await disableBannerTimeout(page);

  await captureBanner(page, 'scanner-valid', {
    guest: guestsByName['Søren Lindqvist'],
    expectedText: 'Party of 3',
  });
  await captureBanner(page, 'scanner-duplicate', {
    guest: guestsByName['Chloé Dubois'],
    expectedText: 'Already checked in',
  });
  await captureBanner(page, 'scanner-other-tour', { guest: otherGuest, expectedText: 'Not on this tour' });
});

test('scanner banners with 80-character names', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: LONG_TOUR_NAME });
  const guest = await api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    party_size: 12,
    remark: LONG_REMARK,
  });
  const rejectedGuest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME });
  await api.changeGuestStatus(rejectedGuest, 'rejected', {
    rejectReason: LONG_REMARK,
  });
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await disableBannerTimeout(page);

  await captureBanner(page, 'scanner-long-names', { guest, expectedText: 'Party of 12' });
  await captureBanner(page, 'scanner-rejected-long-names', {
    guest: rejectedGuest,
    expectedText: 'Guest is rejected',
  });
});

test('last scan with an 80-character name', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour();
  const guest = await api.createGuest(tour, { full_name: LONG_GUEST_NAME, remark: LONG_REMARK });
  await api.changeGuestStatus(guest, 'checked_in');
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  await scanPass(page, guest);

  await expect(page.getByRole('button', { name: /^Last scan/ })).toBeVisible();
  await captureScreen(page, 'scanner-last-long-names');
});

test('scanner between scans', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const page = await openApp({ user: partner.guide });

  await openScanner(page, tour);
  await expect(page.getByText('Hold a guest’s QR code in the frame')).toBeVisible();
  await captureScreen(page, 'scanner-ready');

  await page.setAirplaneMode(true);
  await getTorchSwitch(page).click();
  await scanPass(page, guestsByName['Søren Lindqvist']);
  await captureScreen(page, 'scanner-offline');

  await partner.secondGuide.api.changeGuestStatus(guestsByName['Søren Lindqvist'], 'checked_in');
  await page.setAirplaneMode(false);
  await expect(page.getByRole('button', { name: /^Checked in twice/ })).toBeVisible();
  await captureScreen(page, 'scanner-alert');
});

test('keyboard-mode scanner', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const page = await openApp({ user: partner.guide });

  for (const [stateName, path, guestName] of [
    ['keyboard-scan-overview', `/tours/${tour.id}`, 'Chloé Dubois'],
    ['keyboard-scan-day-search', `/tours/search?date=${tour.tour_date}`, 'Søren Lindqvist'],
  ]) {
    await page.goto(path);
    await page.getByRole('searchbox').pressSequentially(`${formatQrPayload(guestsByName[guestName])}\n`);
    await expect(page.getByRole('alert')).toContainText(guestName);
    await captureScreen(page, stateName);
  }
});

test('scanner without a camera', async ({ partner, openApp }) => {
  const { tour } = await createSampleTour(partner);
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);

  for (const [cameraStatus, expectedTitle] of [
    ['prompt', 'Scan guests’ passes'],
    ['denied', 'Camera access is off'],
    ['unavailable', 'The camera isn’t available'],
  ]) {
    page.setCameraStatus(cameraStatus);
    await getButton(page, 'Scan').click();
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
    await captureScreen(page, `scanner-camera-${cameraStatus}`);
    await getButton(page, 'Close').click();
  }
});

test('scanner of a tour closed on another device', async ({ partner, openApp }) => {
  const { tour } = await createSampleTour(partner);
  const page = await openApp({ user: partner.guide });
  await openScanner(page, tour);

  await partner.secondGuide.api.closeTour(tour.id);

  await expect(page.getByRole('heading', { name: 'The manifest is closed' })).toBeVisible();
  await captureScreen(page, 'scanner-closed');
});

test('old passes', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour();
  const guest = await api.createGuest(tour, { full_name: 'Amara Okafor' });
  const movedGuest = await api.createGuest(tour, { full_name: 'Katharine Nielsen' });
  await api.replacePass(guest);
  await api.moveGuest(
    movedGuest,
    await api.createTour({ name: 'Alfama Food Walk', departure_time: '14:15' }),
  );
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await disableBannerTimeout(page);

  await captureBanner(page, 'scanner-pass-replaced', { guest, expectedText: 'This pass was replaced' });
  await captureBanner(page, 'scanner-booking-moved', {
    guest: movedGuest,
    expectedText: 'This booking has moved',
  });
});
