import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

// A directory per run lets several runs share one checkout. Worker processes inherit the variable.
process.env.E2E_RUN_DIRECTORY ??= path.join(__dirname, 'test-results', `run-${process.pid}`);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      // Without a graphics card, Chromium's emulated GPU is several times slower than its software renderer.
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
});
