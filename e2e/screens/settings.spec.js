import { getTab, openOwnAccount, pressSignOut, submitPasswordChange } from '../support/accountActions';
import { checkInGuest, getButton, openTourOverview } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { enrollVirtualPasskey, getRemovePasskeyButton } from '../support/passkeys';
import { captureScreen } from '../support/screenshots';

test('settings: synced, location denied and signing out offline', async ({ partner, openApp }) => {
  const tour = await partner.supervisor.api.createTour();
  await partner.supervisor.api.createGuest(tour, { full_name: 'José Díaz' });
  const page = await openApp({ user: partner.supervisor, permissions: [] });
  await getTab(page, 'Settings').click();
  await expect(page.getByText('Last synced')).toBeVisible();
  await captureScreen(page, 'settings');

  await getTab(page, 'Tours').click();
  await openTourOverview(page, tour);
  await page.setAirplaneMode(true);
  await checkInGuest(page, 'José Díaz');
  await getButton(page, 'Back').click();
  await pressSignOut(page);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');

  await getButton(page, 'Stay signed in').click();
  await page.getByRole('switch', { name: 'Location stamps' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'settings-location-denied');
});

test('settings: location on and signing out offline with nothing pending', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide, path: '/settings', permissions: ['geolocation'] });
  await page.getByRole('switch', { name: 'Location stamps' }).click();
  await page.getByRole('switch', { name: 'Scan sounds' }).click();
  await captureScreen(page, 'settings-location-on');

  await page.setAirplaneMode(true);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Sign out while offline?')).toBeVisible();
  await captureScreen(page, 'settings-sign-out-offline');
});

test('account: passkeys and password change', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openOwnAccount(page);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(page, 'account-empty');

  await enrollVirtualPasskey(page);
  await captureScreen(page, 'account');

  await getRemovePasskeyButton(page).click();
  await captureScreen(page, 'account-remove-passkey');

  await getButton(page, 'Cancel').click();
  await page.getByRole('button', { name: 'Cut off a lost phone' }).click();
  await captureScreen(page, 'account-lost-phone');

  await getButton(page, 'Cancel').click();
  await submitPasswordChange(page, partner.supervisor.password, partner.secondGuide.password);
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await captureScreen(page, 'account-password');
});

test('account: loading and offline', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await page.route('**/auth/passkeys', () => {});
  await openOwnAccount(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'account-loading');

  await page.setAirplaneMode(true);
  await page.reload();
  await expect(page.getByText('Passkeys need a connection.')).toBeVisible();
  await captureScreen(page, 'account-offline');
});
