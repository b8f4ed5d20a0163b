import { getTab } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

test('the position of a check-in appears in the history on another device', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  const guest = await partner.supervisor.api.createGuest(tour);
  const guestPath = `/tours/${tour.id}/guests/${guest.id}`;
  const supervisorPage = await openApp({ user: partner.supervisor, path: guestPath });
  const guidePage = await openApp({
    user: partner.guide,
    permissions: ['geolocation'],
    geolocation: { latitude: 38.7139, longitude: -9.1394 },
  });
  await getTab(guidePage, 'Settings').click();
  await guidePage.getByRole('switch', { name: 'Location stamps' }).click();
  await guidePage.getByRole('switch', { name: 'Location stamps', checked: true }).waitFor();
  await guidePage.goto(guestPath);

  await getButton(guidePage, 'Checked-in').click();

  await expect(supervisorPage.getByText('38.7139, -9.1394')).toBeVisible();
});
