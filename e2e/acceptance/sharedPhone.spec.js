import { confirmDialog, getTab, pressSignOut, signOut } from '../support/accountActions';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { test as baseTest, expect } from '../support/fixtures';
import { signIn } from '../support/signIn';

const test = baseTest.extend({
  /** A phone that the second guide uses, after the guide signed out of it with one pending check-in. */
  sharedPhone: async ({ partner, openPhone }, use) => {
    const { api } = partner.supervisor;
    const tour = await api.createTour();
    await api.createGuest(tour, { full_name: 'José Díaz' });
    const phone = await openPhone({ user: partner.guide });
    await openTourOverview(phone, tour);
    await phone.setAirplaneMode(true);
    await checkInGuest(phone, 'José Díaz');
    await getButton(phone, 'Back').click();
    await pressSignOut(phone);
    await confirmDialog(phone, 'Sign out anyway');
    await expect(phone).toHaveURL('/auth/sign-in');
    await phone.setAirplaneMode(false);
    await signIn(phone, partner.secondGuide);

    await use({ phone, tour, listEvents: async () => (await api.getTourDelta(tour.id)).events });
  },
});

test('a second user neither sees nor sends the pending changes of the first', async ({ sharedPhone }) => {
  const { phone, tour, listEvents } = sharedPhone;
  await openTourOverview(phone, tour);
  await expect(getButton(phone, 'Check in José Díaz')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getTab(phone, 'Settings').click();
  await expect(phone.getByText('Nothing pending')).toBeVisible();

  await signOut(phone);

  expect(await listEvents()).toEqual([]);
});

test('pending changes sync when the first user returns', async ({ partner, sharedPhone }) => {
  const { phone, listEvents } = sharedPhone;
  await signOut(phone);

  await signIn(phone, partner.guide);

  await expect.poll(listEvents).toMatchObject([{ to_status: 'checked_in', actor_name: 'Marta Reis' }]);
});
