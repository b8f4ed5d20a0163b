import { test as baseTest, expect } from '@playwright/test';

import { watchConsoleProblems } from './consoleProblems';
import { createPartner } from './partner';
import { openPhonePage } from './phone';
import { getApiUrl } from './server';
import { signIn } from './signIn';
import { selectMorningTimeZone } from './timeZone';

export { expect };

export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  /** The partner's time zone, and the phones' unless `openPhone` gets a `timezoneId`. Set with `test.use`. */
  partnerTimeZone: [selectMorningTimeZone(), { option: true }],

  partner: async ({ partnerTimeZone }, use) => {
    await use(await createPartner(partnerTimeZone));
  },

  /**
   * `openPhone({ user, serverIndex, cameraStatus, ...contextOptions })` opens the app in a new browser context,
   * and signs `user` in when given. The test fails when the app logs an error or a warning.
   */
  openPhone: async ({ browser, baseURL, partnerTimeZone }, use) => {
    const contexts = [];
    const consoleProblems = [];

    await use(async ({ user, serverIndex = 0, cameraStatus = 'granted', ...contextOptions } = {}) => {
      const context = await browser.newContext({ timezoneId: partnerTimeZone, ...contextOptions });
      contexts.push(context);
      watchConsoleProblems(context, (problem) => consoleProblems.push(problem));

      const page = await openPhonePage(context, {
        previewUrl: baseURL,
        apiUrl: getApiUrl(serverIndex),
        cameraStatus,
      });
      if (user) await signIn(page, user);
      return page;
    });

    expect.soft(consoleProblems, 'console errors and warnings').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },
});
