import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { createOverrideNote } from '../support/manifestActions';

let tour;
let guest;
let manifest;

test.beforeEach(async ({ partner }) => {
  const { api } = partner.supervisor;
  tour = await api.createTour();
  await api.changeGuestStatus(await api.createGuest(tour, { full_name: 'Chloé Dubois' }), 'checked_in');
  guest = await api.createGuest(tour, { full_name: 'Amara Okafor', party_size: 2 });
  manifest = await partner.secondGuide.api.closeTour(tour.id);
});

test('acceptance check 8: an override note updates the guest and leaves the manifest totals', async ({
  partner,
  openApp,
}) => {
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await getButton(page, 'Add override note').click();

  await page.getByRole('searchbox', { name: 'Guest (optional)' }).fill('okafor');
  await page.getByRole('button', { name: 'Amara Okafor' }).click();
  await page.getByRole('radio', { name: 'Checked-in' }).click();
  await page.getByLabel('What happened?').fill('Joined the group at the Queluz stop.');
  await getButton(page, 'Add note').click();

  await expect(page.getByRole('checkbox', { name: 'Checked-in: 2 bookings' })).toBeVisible();
  await getButton(page, 'Manifest').click();
  await expect(page.getByText('Joined the group at the Queluz stop.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Checked in at close: 1 person' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'No-show: 1 booking' })).toBeVisible();
  expect((await partner.supervisor.api.getTourDelta(tour.id)).manifest).toEqual(manifest);
});

test.describe('a close after an override note and a reopen', () => {
  let page;

  test.beforeEach(async ({ partner, openApp }) => {
    await createOverrideNote(partner.guide, manifest, {
      guest_id: guest.id,
      new_status: 'checked_in',
      text: 'Joined the group at the Queluz stop.',
    });
    page = await openApp({ user: partner.supervisor });
    await openTourOverview(page, tour);
    await getButton(page, 'Manifest').click();
    await getButton(page, 'Reopen').click();
    await getButton(page, 'Reopen tour').click();
    await getButton(page, 'Close manifest').click();
    await page.getByLabel('Type CLOSE to confirm').fill('CLOSE');
    await getButton(page, 'Close manifest').click();
  });

  test('replaces the snapshot', async () => {
    await expect(page.getByRole('group', { name: 'Checked in at close: 3 people' })).toBeVisible();
  });

  test('keeps the note', async () => {
    await expect(page.getByText('Joined the group at the Queluz stop.')).toBeVisible();
  });
});
