import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config.ts';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: 'take.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 300_000,
  // The demo's story is told in this machine's zone.
  use: { ...browserTests.use, timezoneId: undefined, deviceScaleFactor: 1.5 },
});
