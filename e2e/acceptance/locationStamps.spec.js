import { getTab } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

test('the position of a check-in appears in the history on another phone', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour();
  const guest = await partner.supervisor.api.createGuest(tour);
  const guestPath = `/tours/${tour.id}/guests/${guest.id}`;
  const supervisorPhone = await openPhone({ user: partner.supervisor });
  await supervisorPhone.goto(guestPath);
  const guidePhone = await openPhone({
    user: partner.guide,
    permissions: ['geolocation'],
    geolocation: { latitude: 38.7139, longitude: -9.1394 },
  });
  await getTab(guidePhone, 'Settings').click();
  await guidePhone.getByRole('switch', { name: 'Location stamps' }).click();
  await guidePhone.getByRole('switch', { name: 'Location stamps', checked: true }).waitFor();
  await guidePhone.goto(guestPath);

  await getButton(guidePhone, 'Checked-in').click();

  await expect(supervisorPhone.getByText('38.7139, -9.1394')).toBeVisible();
});
