import { getField } from '../support/accountActions';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';

const SAVE_GUEST_LABEL = 'Save and show QR code';

async function fillGuestForm(phone, tour, fullName) {
  await openTourOverview(phone, tour);
  await getButton(phone, 'Add guest').first().click();
  await getField(phone, 'Full name').fill(fullName);
  await getButton(phone, 'One person more').click();
}

test('acceptance check 1: a supervisor creates a tour', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.supervisor });
  await getButton(phone, 'Create a tour').click();
  await getField(phone, 'Tour name').fill('Alfama Food Walk');
  await getField(phone, 'Departure time').fill('8:30 pm');
  await getField(phone, 'Capacity').fill('12');

  await getButton(phone, 'Save tour').click();
  await getButton(phone, 'Back').click();

  await expect(phone.getByRole('button', { name: 'Alfama Food Walk' })).toHaveText(
    /20:30.*Open.*0 booked.*0 checked-in.*0 no-show.*0 rejected/,
  );
});

test('acceptance check 2: a supervisor adds a guest and gets a QR code', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour();
  const phone = await openPhone({ user: partner.supervisor });
  await fillGuestForm(phone, tour, 'Søren Lindqvist');

  await getButton(phone, SAVE_GUEST_LABEL).click();

  await expect(phone.getByRole('img', { name: 'QR code for Søren Lindqvist' })).toBeVisible();
  await expect(phone.getByText('Party of 2')).toBeVisible();
  await getButton(phone, 'Close').click();
  await expect(getButton(phone, 'Check in Søren Lindqvist')).toBeVisible();
  await expect(phone.getByLabel('Booked: 1 booking')).toBeVisible();
});

test('a retry after a lost response creates no duplicate guest', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ capacity: 2 });
  const phone = await openPhone({ user: partner.supervisor });
  await fillGuestForm(phone, tour, 'Søren Lindqvist');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await phone.route((url) => url.pathname === '/guests', dropResponse, { times: 1 });
  await getButton(phone, SAVE_GUEST_LABEL).click();
  await phone.getByRole('alert').getByText('Can’t reach the server').waitFor();

  await getButton(phone, SAVE_GUEST_LABEL).click();

  await expect(phone.getByRole('heading', { name: 'Guest pass' })).toBeVisible();
  expect((await api.getTourDelta(tour.id)).guests).toHaveLength(1);
});

test('a party is refused when another phone has taken the last seats', async ({ partner, openPhone }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ capacity: 3 });
  const phone = await openPhone({ user: partner.supervisor });
  await fillGuestForm(phone, tour, 'Søren Lindqvist');
  await api.createGuest(tour, { party_size: 2 });

  await getButton(phone, SAVE_GUEST_LABEL).click();

  await expect(phone.getByRole('alert')).toContainText('Only 1 seat is left on this tour.');
});
