import { confirmDialog, openOwnAccount, signOut } from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { test as baseTest, expect } from '../support/fixtures';
import { enrollVirtualPasskey, getRemovePasskeyButton } from '../support/passkeys';

const test = baseTest.extend({
  /** The guide's phone on Your account, with one enrolled passkey. */
  phone: async ({ partner, openPhone }, use) => {
    const phone = await openPhone({ user: partner.guide });
    await openOwnAccount(phone);
    await enrollVirtualPasskey(phone);
    await use(phone);
  },
});

async function signOutFromAccount(phone) {
  await getButton(phone, 'Back').click();
  await signOut(phone);
}

test('an enrolled passkey signs in with nothing typed', async ({ partner, phone }) => {
  await partner.supervisor.api.createTour({ name: 'Sintra Palaces' });
  await signOutFromAccount(phone);

  await getButton(phone, 'Use a passkey').click();

  await expect(phone.getByText('Sintra Palaces')).toBeVisible();
});

test('a replayed assertion is refused', async ({ phone }) => {
  await signOutFromAccount(phone);
  const firstRequest = phone.waitForRequest('**/auth/passkey/verify');
  await getButton(phone, 'Use a passkey').click();
  const postData = (await firstRequest).postData();
  await signOut(phone);
  await phone.route('**/auth/passkey/verify', (route) => route.continue({ postData }));

  await getButton(phone, 'Use a passkey').click();

  await expect(phone.getByRole('alert')).toContainText('Invalid credentials');
});

test('the passkey of a disabled account shows "Access revoked"', async ({ partner, phone }) => {
  await signOutFromAccount(phone);
  await partner.supervisor.api.disableUser(partner.guide.id);

  await getButton(phone, 'Use a passkey').click();

  await expect(phone.getByRole('alert')).toContainText('Access revoked – contact your partner');
});

test('a removed passkey no longer signs in', async ({ phone }) => {
  await getRemovePasskeyButton(phone).click();
  await confirmDialog(phone, 'Remove passkey');
  await signOutFromAccount(phone);

  await getButton(phone, 'Use a passkey').click();

  await expect(phone.getByRole('alert')).toContainText('That passkey may have been removed');
});

test('an authenticator is not enrolled twice', async ({ phone }) => {
  await getButton(phone, 'Add a passkey').click();

  await expect(phone.getByText('This phone already has a passkey for your account.')).toBeVisible();
});
