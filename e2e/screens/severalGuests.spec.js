import { getField } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const PASTED_LIST = [
  'Reference\tName\tPax\tPhone\tNotes',
  'RSL-40218\tAmara Okafor\t2\t+44 7700 900412\t',
  'RSL-40231\tAnna Müller\t2\t+49 171 3920045\t',
  'WEB-1187\tDaniel O’Brien\t1\t\tWheelchair',
  'WEB-1188\tRita Lopes\t2\t+44 7911 12345\t',
  'WEB-1190\tJoão Pires\t3\t+351 912 345 678\t',
  '\tMei Chen\t1\t\t',
  'WEB-1192\tJosé Díaz\t1\t\t',
  'Total\t\t12\t\t',
].join('\n');

test('several guests', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: 'Sintra & Cabo da Roca', capacity: 19 });
  await api.createGuest(tour, { booking_ref: 'WEB-1192' });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/new` });
  await expect(getField(page, 'Full name')).toBeFocused();
  await captureScreen(page, 'batch-entry');

  await getButton(page, 'Add several guests').click();
  await expect(getField(page, 'One booking a line')).toBeFocused();
  await captureScreen(page, 'batch-empty');

  await getField(page, 'One booking a line').fill(PASTED_LIST);
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Add 5 guests')).toBeVisible();
  await captureScreen(page, 'batch-preview');

  await getButton(page, 'Add 5 guests').click();
  await expect(page.getByText('Pass 1 of 5')).toBeVisible();
  await captureScreen(page, 'batch-passes');

  await getButton(page, 'Close').click();
  await expect(page.getByText('What is left below wasn’t added')).toBeVisible();
  await captureScreen(page, 'batch-remaining-lines');

  await getButton(page, 'Preview').click();
  await expect(page.getByText('Doesn’t look like a booking')).toBeVisible();
  await captureScreen(page, 'batch-skipped-lines');
});

test('corrections of several guests', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour({ name: 'Sintra & Cabo da Roca', capacity: 8 });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/batch` });

  await getField(page, 'One booking a line').fill(PASTED_LIST);
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Not enough seats')).toBeVisible();
  await captureScreen(page, 'batch-over-capacity');

  await page.getByRole('button', { name: /^Columns/ }).click();
  await page.getByRole('button', { name: /^Pax/ }).click();
  await expect(page.getByRole('radio', { name: 'Party size' })).toBeChecked();
  await captureScreen(page, 'batch-columns');

  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Rita Lopes/ }).click();
  await expect(page.getByText('This number is too short')).toBeVisible();
  await captureScreen(page, 'batch-line');
});

test('an unknown column of counts', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour({ name: 'Sintra & Cabo da Roca' });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/batch` });

  await getField(page, 'One booking a line').fill('Name;Antal\nLars Holm;2\nIda Berg;4\nEva & Per Dahl;2');
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Count it')).toBeVisible();
  await captureScreen(page, 'batch-unknown-column');
});
