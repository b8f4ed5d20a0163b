import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

// A directory per run lets several runs share one checkout. Worker processes inherit the variable.
process.env.E2E_RUN_DIRECTORY ??= path.join(__dirname, 'test-results', `run-${process.pid}`);

const launchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  // Without a graphics card, Chromium's emulated GPU is several times slower than its software renderer.
  args: ['--disable-gpu'],
};

const screenshotOptions = {
  deviceScaleFactor: 2,
  // Font hinting rounds each glyph's advance to a whole CSS pixel, which distorts spacing and line breaks.
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--font-render-hinting=none'] },
};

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
    launchOptions,
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screens', use: screenshotOptions },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
});
