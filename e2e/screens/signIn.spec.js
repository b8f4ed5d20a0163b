import { getField, submitActivationForm } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { submitSignInForm } from '../support/signIn';

test('sign-in: empty, incomplete, refused and submitting', async ({ partner, openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Ready for boarding' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Enter your partner code.')).toBeVisible();
  await captureScreen(page, 'sign-in-incomplete');

  await submitSignInForm(page, { ...partner.guide, partner_code: 'ATLANTIC' });
  await expect(page.getByText('Invalid credentials')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await page.route('**/auth/login', () => {});
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await captureScreen(page, 'sign-in-submitting');
});

test('ended session and invitation code', async ({ partner, openApp }) => {
  const { api, password } = partner.guide;
  const page = await openApp({ user: partner.guide });
  await api.changePassword({ current_password: password, new_password: partner.supervisor.password });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await getField(page, 'Partner code').fill('ATLANTIC');
  await captureScreen(page, 'sign-in-session-ended');

  await submitActivationForm(page, {
    partner_code: 'ATLANTIC',
    username: 'lena',
    invitation_code: 'K7M2Q-X9TR4',
    password,
  });
  await expect(page.getByText('That code doesn’t match')).toBeVisible();
  await captureScreen(page, 'activate-refused');
});

test('throttled sign-in', async ({ partner, openApp }) => {
  const page = await openApp();
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await submitSignInForm(page, { ...partner.guide, password: `wrong password ${attemptCount}` });
    await expect(page.getByText('Invalid credentials')).toBeVisible();
  }

  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Try again in 15 minutes')).toBeVisible();
  await captureScreen(page, 'sign-in-throttled');
});
