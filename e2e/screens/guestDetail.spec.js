import { UNDO_TIMEOUT_MS } from '../../lib/domain/pendingActions';
import { checkInGuest, getButton, getStatusChip, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_REMARK, LONG_TOUR_NAME } from '../support/longNames';
import { createOverrideNote } from '../support/manifestActions';
import { createSampleTour } from '../support/sampleTours';
import { captureScreen } from '../support/screenshots';
import { disableTimers } from '../support/timers';

test('guest detail, reject sheet and deleted guest', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const guest = guestsByName['Søren Lindqvist'];
  await partner.guide.api.changeGuestStatus(guest, 'checked_in', { kind: 'scan' });
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/${guest.id}` });
  await expect(page.getByText('Scanned by Marta Reis')).toBeVisible();
  await captureScreen(page, 'guest-detail');

  await getButton(page, 'Rejected').click();
  await expect(getButton(page, 'Reject guest')).toBeInViewport();
  await page.getByRole('radio', { name: 'No valid ID' }).click();
  await captureScreen(page, 'guest-detail-reject');

  await partner.guide.api.changeGuestStatus(guest, 'booked');
  await partner.supervisor.api.deleteGuest(guest.id);
  await expect(page.getByText('Guest not found')).toBeVisible();
  await captureScreen(page, 'guest-detail-not-found');
});

test('booked guest, Undo, and notes on a closed tour', async ({ partner, openApp }) => {
  const { tour, guestsByName } = await createSampleTour(partner);
  const guest = guestsByName['Niamh Mulligan'];
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/${guest.id}` });
  await expect(page.getByText('No changes or notes yet')).toBeVisible();
  await captureScreen(page, 'guest-detail-booked');

  await disableTimers(page, UNDO_TIMEOUT_MS);
  await getButton(page, 'No-show').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'guest-detail-undo');

  const manifest = await partner.guide.api.closeTour(tour.id);
  await createOverrideNote(partner.guide, manifest, { guest_id: guest.id, new_status: 'checked_in' });
  await createOverrideNote(partner.guide, manifest, { guest_id: guest.id, text: 'Left a scarf on the bus.' });
  await page.getByText('Left a scarf on the bus.').waitFor();
  await page.getByText('Added to this tour').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guest-detail-notes');
});

test('80-character names', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: LONG_TOUR_NAME, meeting_point: LONG_TOUR_NAME });
  await api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    booking_ref: 'AGENCY-2027-000184-GROUP-LISBOA1',
    party_size: 48,
    phone: '+351912345678',
    remark: LONG_REMARK,
  });
  const page = await openApp({ user: partner.supervisor });
  await expect(page.getByRole('button', { name: '48 people booked' })).toBeVisible();
  await captureScreen(page, 'next-tour-long-names');

  await openTourOverview(page, tour);
  await disableTimers(page, UNDO_TIMEOUT_MS);
  await captureScreen(page, 'overview-long-names');

  await checkInGuest(page, LONG_GUEST_NAME);
  await captureScreen(page, 'overview-undo-long-names');

  await getStatusChip(page, LONG_GUEST_NAME).click();
  await expect(getButton(page, 'Rejected')).toBeInViewport();
  await captureScreen(page, 'overview-status-sheet-long-names');

  await getButton(page, 'Back to booked').click();
  await page.getByRole('button').getByText(LONG_GUEST_NAME).click();
  await expect(page.getByText('Status history and notes')).toBeVisible();
  await captureScreen(page, 'guest-detail-long-names');

  await getButton(page, 'Rejected').click();
  await expect(getButton(page, 'Reject guest')).toBeInViewport();
  await captureScreen(page, 'guest-detail-reject-long-names');
});
