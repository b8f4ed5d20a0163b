import { expect } from '@playwright/test';

import { readServerLog } from './server';

/** Waits for the development server to print a user's first invitation mail. */
export async function readInvitationCode(partner, username) {
  const mailPattern = new RegExp(
    `Partner code: ${partner.code}\nUsername: ${username}\nInvitation code: (.+)\n`,
  );
  const findCode = () => mailPattern.exec(readServerLog())?.[1];

  await expect.poll(findCode, { message: `invitation mail for username=${username}` }).toBeDefined();
  return findCode();
}
