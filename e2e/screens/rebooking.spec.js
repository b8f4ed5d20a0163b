import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('rebooking', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const cruise = await api.createTour({ name: 'Tagus Sunrise Cruise', departure_time: '06:30' });
  await api.closeTour(cruise.id);
  await api.createTour({ name: 'Belém by Bike', departure_time: '08:15', capacity: 2 });
  await api.createTour({ name: 'Sintra & Cabo da Roca', departure_time: '09:00', capacity: 12 });
  await api.createTour({ name: 'Fado Evening', departure_time: '20:00', capacity: 6 });
  const tour = await api.createTour({ name: 'Alfama Food Walk', departure_time: '14:15' });
  const guest = await api.createGuest(tour, { full_name: 'Katharine Nielsen', party_size: 4 });
  await api.replacePass(guest);
  const page = await openApp({ user: partner.supervisor, path: `/tours/${tour.id}/guests/${guest.id}` });

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Replace pass')).toBeVisible();
  await captureScreen(page, 'rebooking-menu');

  await getButton(page, 'Replace pass').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'rebooking-replace');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Move booking').click();
  await page.getByRole('radio', { name: /Sintra/ }).click();
  await captureScreen(page, 'rebooking-move');

  await getButton(page, 'Move and show new pass').click();
  await expect(page.getByText('Booking moved.')).toBeVisible();
  await captureScreen(page, 'rebooking-pass');
});
