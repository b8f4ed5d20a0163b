import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens Tour overview from Tour list, and waits for its guest list. */
export async function openTourOverview(page, tour) {
  await page.getByRole('button', { name: tour.name }).click();
  await page.getByRole('searchbox', { name: 'Search guests' }).waitFor();
}

export function getStatusChip(page, guestName) {
  return page.getByRole('button', { name: `Change status of ${guestName}` });
}

/** Presses a row's Check in button, and waits for the row to show the new status. */
export async function checkInGuest(page, guestName) {
  await getButton(page, `Check in ${guestName}`).click();
  await expect(getStatusChip(page, guestName)).toBeVisible();
}
