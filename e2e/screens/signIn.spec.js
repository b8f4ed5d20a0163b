import { expect, test } from '../support/fixtures';
import { COLOR_SCHEMES, saveScreenshot } from '../support/screenshots';

for (const colorScheme of COLOR_SCHEMES) {
  test(`sign-in, ${colorScheme}`, async ({ openPhone }) => {
    const phone = await openPhone({ colorScheme });

    await expect(phone.getByRole('heading', { name: 'Ready for boarding' })).toBeVisible();

    await saveScreenshot(phone, `sign-in-${colorScheme}`);
  });
}
