import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('empty sign-in form', async ({ openPhone }) => {
  const phone = await openPhone();

  await expect(phone.getByRole('heading', { name: 'Ready for boarding' })).toBeVisible();

  await captureScreen(phone, 'sign-in');
});
