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
import { getApiUrl } from '../support/server';
import { submitSignInForm } from '../support/signIn';

async function buildActivation(partner, username) {
  const invitation_code = await readInvitationCode(partner, username);
  return { partner_code: partner.code, username, invitation_code, password: randomUUID() };
}

test('the invitation form adds an invited user to the staff list', async ({ partner, openApp }) => {
  const page = await openApp({ user: partner.supervisor });
  await getTab(page, 'Staff').click();
  await getButton(page, 'Invite').click();

  await submitInvitationForm(page, INVITED_GUIDE);

  await expect(page.getByRole('button', { name: 'Lena Fischer' })).toContainText('Invited');
});

test('the code from an invitation mail activates the new account', async ({ partner, openApp }) => {
  await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const page = await openApp();

  await submitActivationForm(page, await buildActivation(partner, 'lena'));

  await expect(page.getByText('No tours for this date.')).toBeVisible();
});

test('an activation updates an open staff list', async ({ partner, openApp }) => {
  await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const supervisorPage = await openApp({ user: partner.supervisor, path: '/staff' });
  const staffRow = supervisorPage.getByRole('button', { name: 'Lena Fischer' });
  await staffRow.getByText('Invited').waitFor();
  const guidePage = await openApp({ apiUrl: getApiUrl(1) });

  await submitActivationForm(guidePage, await buildActivation(partner, 'lena'));

  await expect(staffRow).not.toContainText('Invited');
});

test('a used invitation code sets no other password', async ({ partner, openApp }) => {
  await partner.supervisor.api.inviteStaffUser(INVITED_GUIDE);
  const activation = await buildActivation(partner, 'lena');
  const page = await openApp();
  await submitActivationForm(page, activation);
  await signOut(page);

  await submitActivationForm(page, { ...activation, password: randomUUID() });

  await expect(page.getByRole('alert')).toContainText('it was used or has expired');
});

test('a new code resets a forgotten password', async ({ partner, openApp }) => {
  await partner.supervisor.api.updateStaffUser(partner.guide.id, { email: 'marta@example.com' });
  await partner.supervisor.api.createInvitation(partner.guide.id);
  const activation = await buildActivation(partner, 'marta');
  const page = await openApp();
  await submitActivationForm(page, activation);
  await signOut(page);

  await submitSignInForm(page, activation);

  await expect(page.getByText('No tours for this date.')).toBeVisible();
});
