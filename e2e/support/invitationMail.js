import { expect } from '@playwright/test';

import { readServerLog } from './server';

/** Waits for the development server to print a user's invitation mail. `mailIndex` 1 is the second mail. */
export async function readInvitationCode(partner, username, mailIndex = 0) {
  const mailPattern = new RegExp(
    `Partner code: ${partner.code}\nUsername: ${username}\nInvitation code: (.+)\n`,
    'g',
  );
  const findCode = () => [...readServerLog().matchAll(mailPattern)][mailIndex]?.[1];

  await expect.poll(findCode, { message: `invitation mail ${mailIndex} for ${username}` }).toBeDefined();
  return findCode();
}
