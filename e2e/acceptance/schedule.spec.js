import fs from 'node:fs';

import { shiftDate } from '../../lib/domain/calendar';
import { getField } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

test('a supervisor creates a daily tour for four weeks', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await getButton(page, 'Create a tour').click();
  await getField(page, 'Tour name').fill('Belém by Bike');
  await getField(page, 'Departure time').fill('15:00');
  await getField(page, 'Capacity').fill('8');
  await page.getByRole('checkbox', { name: 'Every day' }).click();

  await getButton(page, 'Save 28 tours').click();

  await expect(page.getByRole('button', { name: /15:00.*Belém by Bike/ })).toBeVisible();
  expect(await partner.supervisor.api.listTours(shiftDate(partner.today, 27))).toHaveLength(1);
});

test('a supervisor receives the whole workbook of a month', async ({ partner, openApp }) => {
  await partner.supervisor.api.createTour();
  const page = await openApp({ user: partner.supervisor });
  await getButton(page, 'Share as spreadsheet').click();

  const [response, download] = await Promise.all([
    page.waitForResponse(/\/exports\/guests/),
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'This month' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe(`bookings-${partner.today.slice(0, 7)}.xlsx`);
  expect(fs.statSync(await download.path()).size).toBe(Number(response.headers()['content-length']));
});
