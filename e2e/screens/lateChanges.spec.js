import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { createSampleTour } from '../support/sampleTours';
import { getUnconfirmedNotice } from '../support/lostResponse';
import { captureScreen } from '../support/screenshots';

let tour;
let guestsByName;

test.beforeEach(async ({ partner }) => {
  ({ tour, guestsByName } = await createSampleTour(partner));
  await partner.guide.api.closeTour(tour.id);
  for (const [name, kind] of [
    ['Amara Okafor', 'scan'],
    ['Anna Müller', 'scan'],
    ['Niamh Mulligan', 'manual'],
  ]) {
    await partner.secondGuide.api.changeGuestStatus(guestsByName[name], 'checked_in', { kind });
  }
});

test('late changes on the screens of a closed tour', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/scan` });
  await expect(page.getByText('3 check-ins synced after the close')).toBeVisible();
  await captureScreen(page, 'scanner-late-changes');

  await getButton(page, 'Back to guest list').click();
  await captureScreen(page, 'overview-late-changes');

  await getButton(page, 'Manifest').click();
  await captureScreen(page, 'manifest-late-changes');

  await getButton(page, 'Reopen').click();
  await captureScreen(page, 'reopen-late-changes');
});

test('review of late changes', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide, path: `/tours/${tour.id}/manifest` });
  await getButton(page, 'Review').click();
  await captureScreen(page, 'late-changes');

  await partner.supervisor.api.changeGuestStatus(guestsByName['Haruto Sato'], 'rejected', {
    rejectReason: 'Unpaid booking',
  });
  await page.getByRole('checkbox', { name: 'Anna Müller' }).click();
  await expect(page.getByRole('checkbox', { name: 'Haruto Sato' })).toBeVisible();
  await page.setAirplaneMode(true);
  await getButton(page, 'Record 3 overrides').click();
  await expect(getUnconfirmedNotice(page)).toBeVisible();
  await captureScreen(page, 'late-changes-offline');

  await page.setAirplaneMode(false);
  await getButton(page, 'Record 3 overrides').click();
  await expect(page.getByText('3 overrides recorded')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Anna Müller' }).click();
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'late-changes-discard');

  await getButton(page, 'Discard change').click();
  await expect(page.getByLabel('With overrides: 14')).toBeVisible();
  await captureScreen(page, 'manifest-late-changes-resolved');

  await getButton(page, 'See all 4 notes').click();
  await captureScreen(page, 'note-list');

  await page.goto(`/tours/${tour.id}/late-changes`);
  await expect(page.getByText('Nothing left to review')).toBeVisible();
  await captureScreen(page, 'late-changes-empty');
});
