import { test as baseTest, expect } from '@playwright/test';

import { createAppPage } from './appPage';
import { watchConsoleErrors } from './consoleErrors';
import { createPartner } from './partner';
import { getApiUrl } from './server';
import { createStorageState } from './storageState';
import { selectMorningTimeZone } from './timeZone';

export { expect };

export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  /** The partner's time zone, and each page's unless `openApp` gets a `timezoneId`. Set with `test.use`. */
  partnerTimeZone: [selectMorningTimeZone(), { option: true }],

  partner: async ({ partnerTimeZone }, use) => {
    await use(await createPartner(partnerTimeZone));
  },

  /**
   * `openApp({ user, path, previewUrl, apiUrl, cameraStatus, ...contextOptions })` returns a page of the app in a
   * new browser context, signed in as `user` when given. The test fails when the app logs an error or a warning.
   */
  openApp: async ({ browser, baseURL, partnerTimeZone }, use) => {
    const contexts = [];
    const consoleErrors = [];

    await use(
      async ({
        user,
        path = '/',
        previewUrl = baseURL,
        apiUrl = getApiUrl(0),
        cameraStatus = 'granted',
        ...contextOptions
      } = {}) => {
        const storageState = await createStorageState({ previewUrl, apiUrl, user });
        const context = await browser.newContext({
          baseURL: previewUrl,
          storageState,
          timezoneId: partnerTimeZone,
          ...contextOptions,
        });
        contexts.push(context);
        watchConsoleErrors(context, (message) => consoleErrors.push(message));

        const page = await createAppPage(context, { apiUrl, cameraStatus });
        await page.goto(path);
        return page;
      },
    );

    expect.soft(consoleErrors, 'console errors and warnings').toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },
});
