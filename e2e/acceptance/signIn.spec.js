import { expect, test } from '../support/fixtures';
import { getApiUrl } from '../support/server';
import { submitSignInForm } from '../support/signIn';

test('a guide signs in and sees the tours of today', async ({ partner, openPhone }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  const phone = await openPhone();

  await submitSignInForm(phone, partner.guide);

  await expect(phone.getByText('Sintra Palaces')).toBeVisible();
});

test('acceptance check 11: a disabled account is refused and loads no data', async ({
  partner,
  openPhone,
}) => {
  await partner.supervisor.api.disableUser(partner.guide.id);
  const phone = await openPhone();

  await submitSignInForm(phone, partner.guide);

  await expect(phone.getByText('Access revoked – contact your partner')).toBeVisible();
  const requestUrls = (await phone.requests()).map((request) => request.url());
  expect(requestUrls.filter((url) => url.startsWith(getApiUrl(0)))).toEqual([`${getApiUrl(0)}/auth/login`]);
});

test('a deep link opens sign-in when signed out', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour();
  const phone = await openPhone();

  await phone.goto(`/tours/${tour.id}`);

  await expect(phone).toHaveURL('/auth/sign-in');
});

test('the session survives a restart in airplane mode', async ({ partner, openPhone }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  const phone = await openPhone({ user: partner.guide });
  await phone.getByText('Sintra Palaces').waitFor();
  await phone.setAirplaneMode(true);

  await phone.reload();

  await expect(phone.getByText('Sintra Palaces')).toBeVisible();
});
