import { expect } from '@playwright/test';

import { getButton } from './checkInActions';

export const INVITED_GUIDE = {
  username: 'lena',
  display_name: 'Lena Fischer',
  email: 'lena@example.com',
  role: 'guide',
};

/** Skips the fields of screens lower in the stack, which stay in the document. */
export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getTab(page, name) {
  return page.getByRole('tab', { name });
}

export async function openStaffAccount(page, { display_name }) {
  await getTab(page, 'Staff').click();
  await page.getByRole('button', { name: display_name }).click();
  await page.getByRole('heading', { name: 'Staff account' }).waitFor();
}

export async function openOwnAccount(page) {
  await getTab(page, 'Settings').click();
  await page.getByRole('button', { name: 'Password and passkeys' }).click();
}

export async function confirmDialog(page, confirmLabel) {
  await getButton(page.getByRole('alertdialog'), confirmLabel).click();
}

export async function pressSignOut(page) {
  await getTab(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
}

export async function signOut(page) {
  await pressSignOut(page);
  await expect(page).toHaveURL('/auth/sign-in');
}

export async function submitInvitationForm(page, { display_name, username, email }) {
  await getField(page, 'Full name').fill(display_name);
  await getField(page, 'Username').fill(username);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
}

export async function submitActivationForm(page, { partner_code, username, invitation_code, password }) {
  await getButton(page, 'I have an invitation code').click();
  await getField(page, 'Invitation code').fill(invitation_code);
  await getField(page, 'Partner code').fill(partner_code);
  await getField(page, 'Username').fill(username);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Set password and sign in').click();
}

export async function submitPasswordChange(page, currentPassword, newPassword) {
  await page.getByRole('button', { name: 'Change password' }).click();
  await getField(page, 'Current password').fill(currentPassword);
  await getField(page, 'New password').fill(newPassword);
  await getButton(page, 'Save password').click();
}
