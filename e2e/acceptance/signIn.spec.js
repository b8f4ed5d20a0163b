import { expect, test } from '../support/fixtures';
import { getApiUrl } from '../support/server';
import { submitSignInForm } from '../support/signIn';

test('a guide signs in and sees the tours of today', async ({ partner, openApp }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  const page = await openApp();

  await submitSignInForm(page, partner.guide);

  await expect(page.getByText('Sintra Palaces')).toBeVisible();
});

test('acceptance check 11: a disabled account is refused and loads no data', async ({ partner, openApp }) => {
  await partner.supervisor.api.disableUser(partner.guide.id);
  const page = await openApp();

  await submitSignInForm(page, partner.guide);

  await expect(page.getByText('Access revoked – contact your partner')).toBeVisible();
  const requestUrls = (await page.requests()).map((request) => request.url());
  expect(requestUrls.filter((url) => url.startsWith(getApiUrl(0)))).toEqual([`${getApiUrl(0)}/auth/login`]);
});

test('a deep link opens sign-in when signed out', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  const page = await openApp();

  await page.goto(`/tours/${tour.id}`);

  await expect(page).toHaveURL('/auth/sign-in');
});

test('the session survives a restart in airplane mode', async ({ partner, openApp }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  const page = await openApp({ user: partner.guide });
  await page.getByText('Sintra Palaces').waitFor();
  await page.setAirplaneMode(true);

  await page.reload();

  await expect(page.getByText('Sintra Palaces')).toBeVisible();
});
