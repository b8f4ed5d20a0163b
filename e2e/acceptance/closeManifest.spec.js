import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';

let tour;
let phone;

test.beforeEach(async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  tour = await api.createTour();
  await api.changeGuestStatus(await api.createGuest(tour, { full_name: 'Chloé Dubois' }), 'checked_in');
  await api.createGuest(tour, { full_name: 'Amara Okafor', party_size: 2 });
  phone = await openPhone({ user: partner.guide });
  await openTourOverview(phone, tour);
});

test('acceptance check 7: closing marks the booked guest as no-show and disables the status buttons', async ({
  partner,
}) => {
  await getButton(phone, 'Close manifest').click();

  await submitCloseForm(phone);
  await expect(phone).toHaveURL(`/tours/${tour.id}/manifest`);
  await phone.getByRole('button', { name: /Amara Okafor.*No-show/ }).click();

  for (const name of ['Checked-in', 'No-show', 'Rejected', 'Back to booked']) {
    await expect(getButton(phone, name)).toBeDisabled();
  }
  const delta = await partner.supervisor.api.getTourDelta(tour.id);
  expect(delta.tour.status).toBe('closed');
  expect(delta.manifest.guests).toMatchObject([
    { name: 'Amara Okafor', status: 'no_show' },
    { name: 'Chloé Dubois', status: 'checked_in' },
  ]);
});

test('a close whose response is lost ends on the manifest', async () => {
  await getButton(phone, 'Close manifest').click();
  await phone.route(`**/tours/${tour.id}/close`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await submitCloseForm(phone);

  await expect(phone.getByText(/^Closed at \d\d:\d\d by Marta Reis$/)).toBeVisible();
});

test('a guest who is booked after CLOSE was typed is named and needs a new confirmation', async ({
  partner,
}) => {
  await getButton(phone, 'Close manifest').click();
  await phone.getByLabel('Type CLOSE to confirm').fill('CLOSE');

  await partner.supervisor.api.createGuest(tour, { full_name: 'Haruto Sato' });

  await expect(phone.getByText(/^Haruto Sato is new on this list/)).toBeVisible();
  await expect(phone.getByLabel('Type CLOSE to confirm')).toHaveValue('');
});

test('an offline check-in that arrives after another guide’s close is recorded as an override', async ({
  partner,
}) => {
  await phone.setAirplaneMode(true);
  await checkInGuest(phone, 'Amara Okafor');
  await partner.secondGuide.api.closeTour(tour.id);

  await phone.setAirplaneMode(false);
  await expect(
    phone.getByRole('alert').getByText(/^Tiago Melo closed the manifest before Amara/),
  ).toBeVisible();
  await expect(phone.getByRole('button', { name: /Amara Okafor.*No-show/ })).toBeVisible();
  await getButton(phone, 'Record as override').click();
  await getButton(phone, 'Add note').click();

  await expect(phone.getByRole('checkbox', { name: 'Checked-in: 2 bookings' })).toBeVisible();
  await expect(getButton(phone, 'Record as override')).toBeHidden();
  const { notes } = await partner.supervisor.api.getTourDelta(tour.id);
  expect(notes).toMatchObject([
    {
      guest_name: 'Amara Okafor',
      new_status: 'checked_in',
      actor_name: 'Marta Reis',
      text: expect.stringMatching(/^Checked in at \d\d:\d\d\./),
    },
  ]);
});
