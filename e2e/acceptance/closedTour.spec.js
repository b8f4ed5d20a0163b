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
  openPhone,
}) => {
  const phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
  await getButton(phone, 'Add override note').click();

  await phone.getByRole('searchbox', { name: 'Guest (optional)' }).fill('okafor');
  await phone.getByRole('button', { name: 'Amara Okafor' }).click();
  await phone.getByRole('radio', { name: 'Checked-in' }).click();
  await phone.getByLabel('What happened?').fill('Joined the group at the Queluz stop.');
  await getButton(phone, 'Add note').click();

  await expect(phone.getByRole('checkbox', { name: 'Checked-in: 2 bookings' })).toBeVisible();
  await getButton(phone, 'Manifest').click();
  await expect(phone.getByText('Joined the group at the Queluz stop.')).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Checked in at close: 1 person' })).toBeVisible();
  await expect(phone.getByRole('group', { name: 'No-show: 1 booking' })).toBeVisible();
  expect((await partner.supervisor.api.getTourDelta(tour.id)).manifest).toEqual(manifest);
});

test('a close after a reopen replaces the snapshot and keeps the notes', async ({ partner, openPhone }) => {
  await createOverrideNote(partner.guide, manifest, {
    guest_id: guest.id,
    new_status: 'checked_in',
    text: 'Joined the group at the Queluz stop.',
  });
  const phone = await openPhone({ user: partner.supervisor });
  await openTourOverview(phone, tour);
  await getButton(phone, 'Manifest').click();

  await getButton(phone, 'Reopen').click();
  await getButton(phone, 'Reopen tour').click();
  await getButton(phone, 'Close manifest').click();
  await phone.getByLabel('Type CLOSE to confirm').fill('CLOSE');
  await getButton(phone, 'Close manifest').click();

  await expect(phone.getByRole('group', { name: 'Checked in at close: 3 people' })).toBeVisible();
  await expect(phone.getByText('Joined the group at the Queluz stop.')).toBeVisible();
});
