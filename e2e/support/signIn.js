import { expect } from '@playwright/test';

export async function submitSignInForm(page, { partner_code, username, password }) {
  await page.getByLabel('Partner code', { exact: true }).fill(partner_code);
  await page.getByLabel('Username', { exact: true }).fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page, user) {
  await submitSignInForm(page, user);
  await expect(page).toHaveURL('/');
}
