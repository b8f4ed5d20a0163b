import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('unknown link', async ({ openApp }) => {
  const page = await openApp({ path: '/bookings/42' });
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('error boundary', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  // React logs each error that a boundary catches.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await page.route('**/auth/passkeys', (route) => route.fulfill({ json: [null] }));
  await page.goto('/account');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'crash');

  await getButton(page, 'Try again').click();
  await expect(page.getByText('No tours for this date.')).toBeVisible();
});
