import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.goto('/bookings/42');
  await expect(phone.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(phone, 'not-found');
});

test('error boundary', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.guide });
  // React logs each error that a boundary catches.
  await phone.addInitScript(() => {
    console.error = () => {};
  });
  await phone.route('**/auth/passkeys', (route) => route.fulfill({ json: [null] }));
  await phone.goto('/account');
  await expect(phone.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(phone, 'crash');

  await getButton(phone, 'Try again').click();
  await expect(phone.getByText('No tours for this date.')).toBeVisible();
});
