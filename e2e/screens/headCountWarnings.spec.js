import { randomUUID } from 'node:crypto';

import { shiftDate } from '../../lib/domain/calendar';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';

const SILENCE_MS = 1_000_000;

let tour;
let guestsByName;

test.beforeEach(async ({ partner }) => {
  ({ tour, guestsByName } = await createSampleTour(partner));
});

test('close with a silent phone', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide, path: `/tours/${tour.id}` });
  // The server sets may_hold_changes only after a minute of silence.
  const device = {
    device_id: randomUUID(),
    actor_name: 'Tiago Melo',
    last_seen_at: new Date(Date.now() - SILENCE_MS).toISOString(),
    may_hold_changes: true,
  };
  await page.route('**/devices', (route) => route.fulfill({ json: [device] }));

  await getButton(page, 'Close manifest').click();

  await expect(page.getByText(/^Tiago Melo’s phone last synced/)).toBeVisible();
  await captureScreen(page, 'close-silent-phone');

  await partner.supervisor.api.updateTour(tour.id, { tour_date: shiftDate(partner.today, 1) });
  await expect(page.getByText('This tour isn’t today')).toBeVisible();
  await captureScreen(page, 'close-two-warnings');
});

test('close of a later date, with a change after the press', async ({ partner, openApp }) => {
  await partner.supervisor.api.updateTour(tour.id, { tour_date: shiftDate(partner.today, 1) });
  const page = await openApp({ user: partner.guide, path: `/tours/${tour.id}/close` });
  await page.route(`**/tours/${tour.id}/close`, async (route) => {
    await partner.secondGuide.api.changeGuestStatus(guestsByName['Anna Müller'], 'checked_in');
    await route.continue();
  });

  await submitCloseForm(page);

  await expect(page.getByText(/^Anna Müller is now checked-in/)).toBeVisible();
  await captureScreen(page, 'close-changed');
});

test('sign-out with unsent and with refused changes', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await page.setAirplaneMode(true);
  await checkInGuest(page, 'Amara Okafor');
  await partner.secondGuide.api.changeGuestStatus(guestsByName['Amara Okafor'], 'rejected', {
    rejectReason: 'No valid ID',
  });
  await getButton(page, 'Back').click();
  await page.getByLabel('Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await page.setAirplaneMode(false);
  await expect(getButton(page, 'Review changes')).toBeVisible();
  await captureScreen(page, 'sign-out-alert');

  await getButton(page, 'Review changes').click();
  await captureScreen(page, 'sync-replaced-rejection');

  await page.goto(`/tours/${tour.id}`);
  await page.setAirplaneMode(true);
  await checkInGuest(page, 'Anna Müller');
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(page.getByText('Marta Reis has 1 unsent change on this phone')).toBeVisible();
  await captureScreen(page, 'sign-in-unsent-changes');
});

test('deleting and resizing a checked-in party', async ({ partner, openApp }) => {
  const path = `/tours/${tour.id}/guests/${guestsByName['Pieter Mulder'].id}`;
  const page = await openApp({ user: partner.supervisor, path });
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Delete guest' }).click();
  await captureScreen(page, 'guest-delete-refused');

  await getButton(page, 'OK').click();
  await getButton(page, 'Edit guest').click();
  await page.getByRole('textbox', { name: 'Party size' }).fill('7');
  await getButton(page, 'Save guest').click();
  await expect(page.getByText('Count 14 people as aboard?')).toBeVisible();
  await captureScreen(page, 'guest-head-count');
});
