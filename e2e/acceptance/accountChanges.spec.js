import { randomUUID } from 'node:crypto';

import {
  confirmDialog,
  getTab,
  openOwnAccount,
  openStaffAccount,
  submitPasswordChange,
} from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { getApiUrl } from '../support/server';

test('a role change reaches an open app without a new sign-in', async ({ partner, openApp }) => {
  const guidePage = await openApp({ user: partner.guide, apiUrl: getApiUrl(1) });
  await guidePage.getByText('No tours for this date.').waitFor();
  const supervisorPage = await openApp({ user: partner.supervisor });
  await openStaffAccount(supervisorPage, partner.guide);

  await supervisorPage.getByRole('radio', { name: 'Supervisor' }).click();
  await getButton(supervisorPage, 'Save changes').click();

  await expect(getTab(guidePage, 'Staff')).toBeVisible();
});

test('disabling an account signs its open app out', async ({ partner, openApp }) => {
  const guidePage = await openApp({ user: partner.guide, apiUrl: getApiUrl(1) });
  await guidePage.getByText('No tours for this date.').waitFor();
  const supervisorPage = await openApp({ user: partner.supervisor });
  await openStaffAccount(supervisorPage, partner.guide);

  await supervisorPage.getByRole('button', { name: 'Disable account' }).click();
  await confirmDialog(supervisorPage, 'Disable account');

  await expect(guidePage.getByText('Access revoked – contact your partner')).toBeVisible();
});

test('a password change ends the other sessions of the user', async ({ partner, openApp }) => {
  const { api, password } = partner.guide;
  const page = await openApp({ user: partner.guide, apiUrl: getApiUrl(1) });
  await page.getByText('No tours for this date.').waitFor();

  await api.changePassword({ current_password: password, new_password: randomUUID() });

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('the session that changes the password stays valid', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.guide });
  await openOwnAccount(page);
  await submitPasswordChange(page, partner.guide.password, randomUUID());
  await page.getByText('Password changed').waitFor();

  await page.reload();

  await expect(page.getByText('No passkeys yet')).toBeVisible();
});
