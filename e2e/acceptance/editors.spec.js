import { getField } from '../support/accountActions';
import { getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { dropNextResponse, getUnconfirmedNotice } from '../support/lostResponse';

const SAVE_GUEST_LABEL = 'Save and show QR code';

async function fillGuestForm(page, tour, fullName) {
  await openTourOverview(page, tour);
  await getButton(page, 'Add guest').first().click();
  await getField(page, 'Full name').fill(fullName);
  await getButton(page, 'One person more').click();
}

test('acceptance check 1: a supervisor creates a tour', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await getButton(page, 'Create a tour').click();
  await getField(page, 'Tour name').fill('Alfama Food Walk');
  await getField(page, 'Departure time').fill('8:30 pm');
  await getField(page, 'Capacity').fill('12');

  await getButton(page, 'Save tour').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: 'Alfama Food Walk' })).toHaveText(
    /20:30.*Open.*0Booked0Checked-in0No-show0Rejected/,
  );
});

test('acceptance check 2: a supervisor adds a guest and gets a QR code', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  const page = await openApp({ user: partner.supervisor });
  await fillGuestForm(page, tour, 'Søren Lindqvist');

  await getButton(page, SAVE_GUEST_LABEL).click();

  await expect(page.getByRole('img', { name: 'QR code for Søren Lindqvist' })).toBeVisible();
  await expect(page.getByText('Party of 2')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Check in Søren Lindqvist')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Booked: 1 booking' })).toBeVisible();
});

test('an edited retry after a lost response stores one guest', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ capacity: 2 });
  const page = await openApp({ user: partner.supervisor });
  await fillGuestForm(page, tour, 'Søren Lindqvist');
  await dropNextResponse(page, '/guests');
  await getButton(page, SAVE_GUEST_LABEL).click();
  await getUnconfirmedNotice(page).waitFor();
  await getButton(page, 'One person fewer').click();
  await page.setAirplaneMode(false);

  await getButton(page, SAVE_GUEST_LABEL).click();

  await expect(page.getByRole('heading', { name: 'Guest pass' })).toBeVisible();
  expect((await api.getTourDelta(tour.id)).guests).toMatchObject([{ party_size: 1 }]);
});

test('a party is refused when another device has taken the last seats', async ({ partner, openApp }) => {
  const { api } = partner.supervisor;
  const tour = await api.createTour({ capacity: 3 });
  const page = await openApp({ user: partner.supervisor });
  await fillGuestForm(page, tour, 'Søren Lindqvist');
  await api.createGuest(tour, { party_size: 2 });

  await getButton(page, SAVE_GUEST_LABEL).click();

  await expect(page.getByRole('alert')).toContainText('Only 1 seat is left on this tour.');
});
