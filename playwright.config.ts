import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/environment';
import { getLaunchOptions } from './e2e/support/chromium';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    // A service worker would precache the whole build in every test.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
