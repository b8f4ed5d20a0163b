import { getTab, openOwnAccount, pressSignOut, submitPasswordChange } from '../support/accountActions';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { enrollVirtualPasskey, getRemovePasskeyButton } from '../support/passkeys';
import { captureScreen } from '../support/screenshots';

test('settings: synced, location denied and signing out offline', async ({ partner, openPhone }) => {
  const tour = await partner.supervisor.api.createTour();
  await partner.supervisor.api.createGuest(tour, { full_name: 'José Díaz' });
  const phone = await openPhone({ user: partner.supervisor, permissions: [] });
  await getTab(phone, 'Settings').click();
  await expect(phone.getByText('Last synced')).toBeVisible();
  await captureScreen(phone, 'settings');

  await getTab(phone, 'Tours').click();
  await openTourOverview(phone, tour);
  await phone.setAirplaneMode(true);
  await checkInGuest(phone, 'José Díaz');
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, 'Undo')).toBeHidden();
  await pressSignOut(phone);
  await expect(phone.getByRole('alertdialog')).toBeVisible();
  await captureScreen(phone, 'settings-sign-out');

  await getButton(phone, 'Stay signed in').click();
  await phone.getByRole('switch', { name: 'Location stamps' }).click();
  await expect(phone.getByText('Location access is off')).toBeVisible();
  await captureScreen(phone, 'settings-location-denied');
});

test('account: passkeys and password change', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.guide });
  await openOwnAccount(phone);
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(phone, 'account-empty');

  await enrollVirtualPasskey(phone);
  await captureScreen(phone, 'account');

  await getRemovePasskeyButton(phone).click();
  await captureScreen(phone, 'account-remove-passkey');

  await getButton(phone, 'Cancel').click();
  await submitPasswordChange(phone, partner.supervisor.password, partner.secondGuide.password);
  await expect(phone.getByText('That isn’t your current password.')).toBeVisible();
  await captureScreen(phone, 'account-password');
});

test('account: loading and offline', async ({ partner, openPhone }) => {
  const phone = await openPhone({ user: partner.guide });
  await phone.route('**/auth/passkeys', () => {});
  await openOwnAccount(phone);
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone, 'account-loading');

  await phone.setAirplaneMode(true);
  await phone.reload();
  await expect(phone.getByText('Passkeys need a connection.')).toBeVisible();
  await captureScreen(phone, 'account-offline');
});
