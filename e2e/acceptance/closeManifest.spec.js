import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { submitCloseForm } from '../support/manifestActions';

let tour;
let page;

test.beforeEach(async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  tour = await api.createTour();
  await api.changeGuestStatus(await api.createGuest(tour, { full_name: 'Chloé Dubois' }), 'checked_in');
  await api.createGuest(tour, { full_name: 'Amara Okafor', party_size: 2 });
  page = await openApp({ user: partner.guide });
  await openTourOverview(page, tour);
});

test('acceptance check 7: closing marks the booked guest as no-show and disables the status buttons', async ({
  partner,
}) => {
  await getButton(page, 'Close manifest').click();

  await submitCloseForm(page);
  await expect(page).toHaveURL(`/tours/${tour.id}/manifest`);
  await page.getByRole('button', { name: /Amara Okafor.*No-show/ }).click();

  for (const name of ['Checked-in', 'No-show', 'Rejected', 'Back to booked']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
  expect((await partner.supervisor.api.getTourDelta(tour.id)).tour.status).toBe('closed');
});

test('closing stores the final status of each guest in the snapshot', async ({ partner }) => {
  await getButton(page, 'Close manifest').click();

  await submitCloseForm(page);
  await page.waitForURL(`/tours/${tour.id}/manifest`);

  const { manifest } = await partner.supervisor.api.getTourDelta(tour.id);
  expect(manifest.guests).toMatchObject([
    { name: 'Amara Okafor', status: 'no_show' },
    { name: 'Chloé Dubois', status: 'checked_in' },
  ]);
});

test('the manifest opens after a close whose response is lost', async () => {
  await getButton(page, 'Close manifest').click();
  await page.route(`**/tours/${tour.id}/close`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await submitCloseForm(page);

  await expect(page.getByText(/^Closed at \d\d:\d\d by Marta Reis$/)).toBeVisible();
});

test('a guest who is booked after CLOSE was typed needs a new confirmation', async ({ partner }) => {
  await getButton(page, 'Close manifest').click();
  await page.getByLabel('Type CLOSE to confirm').fill('CLOSE');

  await partner.supervisor.api.createGuest(tour, { full_name: 'Haruto Sato' });

  await expect(page.getByText(/^Haruto Sato is new on this list/)).toBeVisible();
  await expect(page.getByLabel('Type CLOSE to confirm')).toHaveValue('');
});
