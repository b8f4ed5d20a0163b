import { randomUUID } from 'node:crypto';

import { UNDO_TIMEOUT_MS } from '../../lib/domain/pendingActions';
import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { getTapPoint } from '../support/doubleTap';
import { expect, test } from '../support/fixtures';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';
import { getApiUrl } from '../support/server';
import { disableTimers } from '../support/timers';

const LONG_PRESS_DELAY_MS = 500;

test.describe('partly checked-in tour', () => {
  let page;

  test.beforeEach(async ({ partner, openApp }) => {
    const { tour } = await createSampleTour(partner);
    page = await openApp({ user: partner.supervisor });
    await openTourOverview(page, tour);
  });

  test('guest list, filter sheet and tour details', async () => {
    await expect(page.getByText('All 10 bookings')).toBeVisible();
    await captureScreen(page, 'overview');

    await getButton(page, 'Filter and sort').click();
    await expect(getButton(page, 'Reset')).toBeInViewport();
    await page.getByRole('dialog').getByRole('checkbox', { name: 'No-show' }).click();
    await captureScreen(page, 'overview-filter-sheet');

    await getButton(page, 'Show 2 bookings').click();
    await getButton(page, 'Tour details').click();
    await expect(getButton(page, 'Edit tour')).toBeInViewport();
    await captureScreen(page, 'overview-details-sheet');
  });

  test('scrolled list after a check-in, and the status sheet of a booked guest', async () => {
    await disableTimers(page, UNDO_TIMEOUT_MS);
    await checkInGuest(page, 'Haruto Sato');
    await page.getByText('Anna Müller').evaluate((name) => name.scrollIntoView());
    await expect(page.getByText('09:15 · 11 of 23 people · 47%')).toBeVisible();
    await captureScreen(page, 'overview-scrolled');

    await getButton(page, '3 people. Options for Niamh Mulligan').click();
    await expect(getButton(page, 'Rejected')).toBeInViewport();
    await captureScreen(page, 'overview-status-sheet-booked');
  });

  test('pressed row', async () => {
    await disableTimers(page, LONG_PRESS_DELAY_MS);
    const [x, y] = await getTapPoint(page.getByText('Anna Müller'));
    const cdpSession = await page.context().newCDPSession(page);
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    await captureScreen(page, 'overview-pressed-row');
  });

  test('search', async () => {
    await page.setAirplaneMode(true);
    await page.getByRole('checkbox', { name: /^Booked/ }).click();
    await page.getByRole('searchbox').fill('Kowalski');
    await expect(page.getByText('No match for “Kowalski”')).toBeVisible();
    await captureScreen(page, 'overview-no-results');

    await page.getByRole('searchbox').fill('mul');
    await checkInGuest(page, 'Anna Müller');
    await captureScreen(page, 'overview-search-offline');
  });

  test('slow sync and full storage', async ({ partner }) => {
    await page.route(`${getApiUrl(0)}/sync`, () => {});
    await checkInGuest(page, 'Amara Okafor');
    await expect(page.getByText('Not synced')).toBeVisible();
    await captureScreen(page, 'overview-saving');

    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('storage quota exceeded', 'QuotaExceededError');
      };
    });
    await partner.supervisor.api.createTour();
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await captureScreen(page, 'overview-storage-full');
  });

  test('status prompts', async () => {
    await getStatusChip(page, 'Chloé Dubois').click();
    await expect(getButton(page, 'Back to booked')).toBeInViewport();
    await captureScreen(page, 'overview-status-sheet');

    await getButton(page, 'Rejected').click();
    await getButton(page, 'Reject guest').click();
    await expect(page.getByText(/^Choose a reason/)).toBeVisible();
    await captureScreen(page, 'overview-reject-error');

    await getButton(page, 'Cancel').click();
    await getStatusChip(page, 'Ivan Petrov').click();
    await getButton(page, 'Checked-in').click();
    await expect(getButton(page, 'Check in anyway')).toBeVisible();
    await captureScreen(page, 'overview-rejected-dialog');
  });
});

test('tour without guests, and deleted on another device', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  const page = await openApp({ user: partner.supervisor });
  await openTourOverview(page, tour);
  await expect(page.getByText('No guests yet')).toBeVisible();
  await captureScreen(page, 'overview-empty');

  await partner.supervisor.api.deleteTour(tour.id);
  await expect(page.getByText('Tour not found')).toBeVisible();
  await captureScreen(page, 'overview-not-found');
});

test('uncached tour, loading and offline', async ({ partner, openApp }) => {
  const tourId = randomUUID();
  const page = await openApp({ user: partner.guide });
  await page.route(`${getApiUrl(0)}/tours/${tourId}/guests*`, () => {});
  await page.goto(`/tours/${tourId}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'overview-loading');

  await page.setAirplaneMode(true);
  await page.reload();
  await expect(page.getByText('This tour isn’t on your phone')).toBeVisible();
  await captureScreen(page, 'overview-uncached');
});
