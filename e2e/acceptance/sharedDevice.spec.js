import { confirmDialog, getTab, pressSignOut, signOut } from '../support/accountActions';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

let api, tour, page;

// The guide signs out with one pending check-in, and the second guide signs in on the same device.
test.beforeEach(async ({ partner, openApp }) => {
  ({ api } = partner.supervisor);
  tour = await api.createTour();
  await api.createGuest(tour, { full_name: 'José Díaz' });
  page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
  await page.setAirplaneMode(true);
  await checkInGuest(page, 'José Díaz');
  await getButton(page, 'Back').click();
  await pressSignOut(page);
  await confirmDialog(page, 'Sign out anyway');
  await expect(page).toHaveURL('/auth/sign-in');
  await page.setAirplaneMode(false);
  await signIn(page, partner.secondGuide);
});

async function listEvents() {
  return (await api.getTourDelta(tour.id)).events;
}

test('a second user does not see the pending changes of the first', async () => {
  await openTourOverview(page, tour);

  await expect(getButton(page, 'Check in José Díaz')).toBeVisible();
});

test('a second user does not send the pending changes of the first', async () => {
  await getTab(page, 'Settings').click();
  await page.getByText('Nothing of yours pending').waitFor();

  await signOut(page);

  expect(await listEvents()).toEqual([]);
});

test('pending changes sync when the first user signs in again', async ({ partner }) => {
  await signOut(page);

  await signIn(page, partner.guide);

  await expect.poll(listEvents).toMatchObject([{ to_status: 'checked_in', actor_name: 'Marta Reis' }]);
});
