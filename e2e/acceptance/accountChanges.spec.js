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

test('a role change reaches an open phone without a new sign-in', async ({ partner, openPhone }) => {
  const guidePhone = await openPhone({ user: partner.guide, serverIndex: 1 });
  const supervisorPhone = await openPhone({ user: partner.supervisor });
  await openStaffAccount(supervisorPhone, partner.guide);

  await supervisorPhone.getByRole('radio', { name: 'Supervisor' }).click();
  await getButton(supervisorPhone, 'Save changes').click();

  await expect(getTab(guidePhone, 'Staff')).toBeVisible();
});

test('disabling an account signs its open phone out', async ({ partner, openPhone }) => {
  const guidePhone = await openPhone({ user: partner.guide, serverIndex: 1 });
  const supervisorPhone = await openPhone({ user: partner.supervisor });
  await openStaffAccount(supervisorPhone, partner.guide);

  await supervisorPhone.getByRole('button', { name: 'Disable account' }).click();
  await confirmDialog(supervisorPhone, 'Disable account');

  await expect(guidePhone.getByText('Access revoked – contact your partner')).toBeVisible();
});

test('a password change ends only the other sessions of the user', async ({ partner, openPhone }) => {
  const otherPhone = await openPhone({ user: partner.guide, serverIndex: 1 });
  const phone = await openPhone({ user: partner.guide });
  await openOwnAccount(phone);

  await submitPasswordChange(phone, partner.guide.password, randomUUID());

  await expect(otherPhone.getByText('Your session has ended.')).toBeVisible();
  await phone.goto('/account');
  await expect(phone.getByText('No passkeys yet')).toBeVisible();
});
