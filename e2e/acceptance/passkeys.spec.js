import { confirmDialog, openOwnAccount, signOut } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { enrollVirtualPasskey, getRemovePasskeyButton } from '../support/passkeys';

let page;

test.beforeEach(async ({ partner, openApp }) => {
  page = await openApp({ user: partner.guide });
  await openOwnAccount(page);
  await enrollVirtualPasskey(page);
});

async function signOutFromAccount() {
  await getButton(page, 'Back').click();
  await signOut(page);
}

test('an enrolled passkey signs in with nothing typed', async ({ partner }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  await signOutFromAccount();

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByText('Sintra Palaces')).toBeVisible();
});

test('a replayed assertion is refused', async () => {
  await signOutFromAccount();
  const firstRequest = page.waitForRequest('**/auth/passkey/verify');
  await getButton(page, 'Use a passkey').click();
  const postData = (await firstRequest).postData();
  await signOut(page);
  await page.route('**/auth/passkey/verify', (route) => route.continue({ postData }));

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByRole('alert')).toContainText('Invalid credentials');
});

test('the passkey of a disabled account shows "Access revoked"', async ({ partner }) => {
  await signOutFromAccount();
  await partner.supervisor.api.disableUser(partner.guide.id);

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByRole('alert')).toContainText('Access revoked – contact your partner');
});

test('a removed passkey no longer signs in', async () => {
  await getRemovePasskeyButton(page).click();
  await confirmDialog(page, 'Remove passkey');
  await signOutFromAccount();

  await getButton(page, 'Use a passkey').click();

  await expect(page.getByRole('alert')).toContainText('That passkey may have been removed');
});

test('an authenticator is not enrolled twice', async () => {
  await getButton(page, 'Add a passkey').click();

  await expect(page.getByText('This phone already has a passkey for your account.')).toBeVisible();
});
