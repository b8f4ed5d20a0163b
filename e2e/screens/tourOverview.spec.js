import { randomUUID } from 'node:crypto';

import { createBoardingTour } from '../support/boardingDay';
import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getApiUrl } from '../support/server';

test.describe('partly boarded tour', () => {
  let phone;

  test.beforeEach(async ({ partner, openPhone }) => {
    const { tour } = await createBoardingTour(partner);
    phone = await openPhone({ user: partner.supervisor });
    await openTourOverview(phone, tour);
  });

  test('guest list, filter sheet and tour details', async () => {
    await expect(phone.getByText('All 10 bookings')).toBeVisible();
    await captureScreen(phone, 'overview');

    await getButton(phone, 'Filter and sort').click();
    await expect(getButton(phone, 'Reset')).toBeInViewport();
    await phone.getByRole('dialog').getByRole('checkbox', { name: 'No-show' }).click();
    await captureScreen(phone, 'overview-filter-sheet');

    await getButton(phone, 'Show 2 bookings').click();
    await getButton(phone, 'Tour details').click();
    await expect(getButton(phone, 'Edit tour')).toBeInViewport();
    await captureScreen(phone, 'overview-details-sheet');
  });

  test('search', async () => {
    await phone.setAirplaneMode(true);
    await phone.getByRole('checkbox', { name: /^Booked/ }).click();
    await phone.getByRole('searchbox').fill('Kowalski');
    await expect(phone.getByText('No match for “Kowalski”')).toBeVisible();
    await captureScreen(phone, 'overview-no-results');

    await phone.getByRole('searchbox').fill('mul');
    await checkInGuest(phone, 'Anna Müller');
    await captureScreen(phone, 'overview-search-offline');
  });

  test('slow sync and full storage', async ({ partner }) => {
    await phone.route(`${getApiUrl(0)}/sync`, () => {});
    await checkInGuest(phone, 'Amara Okafor');
    await expect(phone.getByText('Waiting to sync')).toBeVisible();
    await captureScreen(phone, 'overview-saving');

    await phone.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('storage quota exceeded', 'QuotaExceededError');
      };
    });
    await partner.supervisor.api.createTour();
    await expect(phone.getByRole('alert')).toContainText('storage is full');
    await captureScreen(phone, 'overview-storage-full');
  });

  test('status prompts', async () => {
    await getStatusChip(phone, 'Chloé Dubois').click();
    await expect(getButton(phone, 'Back to booked')).toBeInViewport();
    await captureScreen(phone, 'overview-status-sheet');

    await getButton(phone, 'Rejected').click();
    await getButton(phone, 'Reject guest').click();
    await expect(phone.getByText(/^Choose a reason/)).toBeVisible();
    await captureScreen(phone, 'overview-reject-error');

    await getButton(phone, 'Cancel').click();
    await getStatusChip(phone, 'Ivan Petrov').click();
    await getButton(phone, 'Checked-in').click();
    await expect(getButton(phone, 'Check in anyway')).toBeVisible();
    await captureScreen(phone, 'overview-rejected-dialog');
  });
});

test('tour without guests, and deleted on another phone', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour();
  const phone = await openPhone({ user: partner.supervisor });
  await openTourOverview(phone, tour);
  await expect(phone.getByText('No guests yet')).toBeVisible();
  await captureScreen(phone, 'overview-empty');

  await partner.supervisor.api.deleteTour(tour.id);
  await expect(phone.getByText('Tour not found')).toBeVisible();
  await captureScreen(phone, 'overview-not-found');
});

test('uncached tour, loading and offline', async ({ partner, openPhone }) => {
  const tourId = randomUUID();
  const phone = await openPhone({ user: partner.guide });
  await phone.route(`${getApiUrl(0)}/tours/${tourId}/guests`, () => {});
  await phone.goto(`/tours/${tourId}`);
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone, 'overview-loading');

  await phone.setAirplaneMode(true);
  await phone.reload();
  await expect(phone.getByText('This tour isn’t on your phone')).toBeVisible();
  await captureScreen(phone, 'overview-uncached');
});
