import { getField, submitActivationForm } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { submitSignInForm } from '../support/signIn';

test('sign-in: empty, incomplete, refused and submitting', async ({ partner, openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getByRole('heading', { name: 'Ready for boarding' })).toBeVisible();
  await captureScreen(phone, 'sign-in');

  await getButton(phone, 'Sign in').click();
  await expect(phone.getByText('Enter your partner code.')).toBeVisible();
  await captureScreen(phone, 'sign-in-incomplete');

  await submitSignInForm(phone, { ...partner.guide, partner_code: 'ATLANTIC' });
  await expect(phone.getByText('Invalid credentials')).toBeVisible();
  await captureScreen(phone, 'sign-in-refused');

  await phone.route('**/auth/login', () => {});
  await getButton(phone, 'Sign in').click();
  await expect(getButton(phone, 'Sign in')).toBeDisabled();
  await captureScreen(phone, 'sign-in-submitting');
});

test('ended session and invitation code', async ({ partner, openPhone }) => {
  const { api, password } = partner.guide;
  const phone = await openPhone({ user: partner.guide });
  await api.changePassword({ current_password: password, new_password: partner.supervisor.password });
  await expect(phone.getByText('Your session has ended.')).toBeVisible();
  await getField(phone, 'Partner code').fill('ATLANTIC');
  await captureScreen(phone, 'sign-in-session-ended');

  await submitActivationForm(phone, {
    partner_code: 'ATLANTIC',
    username: 'lena',
    invitation_code: 'K7M2Q-X9TR4',
    password,
  });
  await expect(phone.getByText('That code doesn’t match')).toBeVisible();
  await captureScreen(phone, 'activate-refused');
});
