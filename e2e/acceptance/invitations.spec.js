import { randomUUID } from 'node:crypto';

import {
  getTab,
  INVITED_GUIDE,
  signOut,
  submitActivationForm,
  submitInvitationForm,
} from '../support/accountActions';
import { getButton } from '../support/checkInActions';
import { expect, test } from '../support/fixtures';
import { readInvitationCode } from '../support/invitationMail';
import { submitSignInForm } from '../support/signIn';

async function buildActivation(partner, username) {
  const invitation_code = await readInvitationCode(partner, username);
  return { partner_code: partner.code, username, invitation_code, password: randomUUID() };
}

test('the code from an invitation mail activates the new account', async ({ partner, openPhone }) => {
  const supervisorPhone = await openPhone({ user: partner.supervisor });
  await getTab(supervisorPhone, 'Staff').click();
  await getButton(supervisorPhone, 'Invite').click();
  await submitInvitationForm(supervisorPhone, INVITED_GUIDE);
  const staffRow = supervisorPhone.getByRole('button', { name: 'Lena Fischer' });
  await staffRow.getByText('Invited').waitFor();
  const guidePhone = await openPhone({ serverIndex: 1 });

  await submitActivationForm(guidePhone, await buildActivation(partner, 'lena'));

  await expect(guidePhone.getByText('No tours for this date.')).toBeVisible();
  await expect(staffRow).not.toContainText('Invited');
});

test('an invitation code fails the second time', async ({ partner, openPhone }) => {
  await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const activation = await buildActivation(partner, 'lena');
  const phone = await openPhone();
  await submitActivationForm(phone, activation);
  await signOut(phone);

  await submitActivationForm(phone, activation);

  await expect(phone.getByRole('alert')).toContainText('it was used or has expired');
});

test('a new code resets a forgotten password', async ({ partner, openPhone }) => {
  await partner.supervisor.api.updateStaffUser(partner.guide.id, { email: 'marta@example.com' });
  await partner.supervisor.api.createInvitation(partner.guide.id);
  const activation = await buildActivation(partner, 'marta');
  const phone = await openPhone();
  await submitActivationForm(phone, activation);
  await signOut(phone);

  await submitSignInForm(phone, activation);

  await expect(phone.getByText('No tours for this date.')).toBeVisible();
});
