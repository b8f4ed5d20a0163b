import { createBoardingTour } from '../support/boardingDay';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { LONG_GUEST_NAME, LONG_TOUR_NAME } from '../support/longNames';
import { captureScreen } from '../support/screenshots';

test('guest detail, reject sheet and deleted guest', async ({ partner, openPhone }) => {
  const { tour, guestsByName } = await createBoardingTour(partner);
  const guest = guestsByName['Søren Lindqvist'];
  await partner.guide.api.changeGuestStatus(guest, 'checked_in', { kind: 'scan' });
  const phone = await openPhone({ user: partner.supervisor });
  await phone.goto(`/tours/${tour.id}/guests/${guest.id}`);
  await expect(phone.getByText('Scanned by Marta Reis')).toBeVisible();
  await captureScreen(phone, 'guest-detail');

  await getButton(phone, 'Rejected').click();
  await expect(getButton(phone, 'Reject guest')).toBeInViewport();
  await phone.getByRole('radio', { name: 'No valid ID' }).click();
  await captureScreen(phone, 'guest-detail-reject');

  await partner.supervisor.api.deleteGuest(guest.id);
  await expect(phone.getByText('Guest not found')).toBeVisible();
  await captureScreen(phone, 'guest-detail-not-found');
});

test('80-character names', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ name: LONG_TOUR_NAME, meeting_point: LONG_TOUR_NAME });
  await api.createGuest(tour, {
    full_name: LONG_GUEST_NAME,
    booking_ref: 'AGENCY-2027-000184-GROUP-LISBOA1',
    party_size: 48,
    phone: '+351912345678',
  });
  const phone = await openPhone({ user: partner.supervisor });
  await expect(phone.getByText('0 of 48 people')).toBeVisible();
  await captureScreen(phone, 'tour-list-long-names');

  await openTourOverview(phone, tour);
  await captureScreen(phone, 'overview-long-names');

  await phone.getByText(LONG_GUEST_NAME).click();
  await expect(phone.getByText('No status changes yet.')).toBeVisible();
  await captureScreen(phone, 'guest-detail-long-names');

  await getButton(phone, 'Rejected').click();
  await expect(getButton(phone, 'Reject guest')).toBeInViewport();
  await captureScreen(phone, 'guest-detail-reject-long-names');
});
