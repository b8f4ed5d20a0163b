import { getField } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { createSampleSchedule, createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';

test('repeating tour', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await getButton(page, 'Create a tour').click();
  await getField(page, 'Tour name').fill('Alfama Food Walk');
  await getField(page, 'Departure time').fill('14:15');
  await getField(page, 'Meeting point (optional)').fill('Largo das Portas do Sol');
  await getField(page, 'Capacity').fill('16');
  for (const name of ['Monday', 'Wednesday', 'Friday', 'Saturday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'tour-editor-repeat');

  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await getButton(page, 'Save 28 tours').click();
  await page.getByRole('button', { name: /14:15.*Alfama Food Walk/ }).click();
  await getButton(page, 'Tour details').click();
  await getButton(page, 'Edit tour').click();
  await page.getByRole('button', { name: 'Delete tour' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'series-delete-choice');

  await getButton(page, 'This and later ones…').click();
  await captureScreen(page, 'series-delete');

  await getButton(page, 'Delete tours').click();
  await expect(page.getByText('28 tours deleted')).toBeVisible();
  await expect(page.getByText('No tours for this date.')).toBeVisible();
  await captureScreen(page, 'series-deleted');
});

test('repeating tour that would run once', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor, path: '/tours/new' });
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await page.getByRole('button', { name: /^Until:/ }).click();
  await getButton(page, 'Today').click();
  await expect(page.getByText('Choose a later date')).toBeVisible();
  await captureScreen(page, 'tour-editor-repeat-error');
});

test('spreadsheet of a period', async ({ partner, openApp }) => {
  await createSampleSchedule(partner);
  const page = await openApp({ user: partner.supervisor });
  await expect(getButton(page, 'New tour')).toBeVisible();
  await captureScreen(page, 'spreadsheet-button');

  await getButton(page, 'Share as spreadsheet').click();
  await page.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Last month' }).click();
  await expect(page.getByText('A spreadsheet needs a connection')).toBeVisible();
  await captureScreen(page, 'spreadsheet-offline');

  await page.setAirplaneMode(false);
  await page.route('**/exports/guests?*', () => {});
  await page.getByRole('button', { name: 'Last month' }).click();
  await expect(page.getByText('Preparing the file…')).toBeVisible();
  await captureScreen(page, 'spreadsheet-progress');
});

test('spreadsheet of a tour', async ({ partner, openApp }) => {
  const { tour } = await createSampleTour(partner);
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}` });
  await getButton(page, 'Tour details').click();
  await expect(getButton(page, 'Copy tour')).toBeInViewport();
  await captureScreen(page, 'tour-menu');

  await partner.supervisor.api.closeTour(tour.id);
  await page.goto(`/tours/${tour.id}/manifest`);
  await getButton(page, 'Share manifest').click();
  await expect(getButton(page, 'Share as text')).toBeInViewport();
  await captureScreen(page, 'manifest-share');
});
