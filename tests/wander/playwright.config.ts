import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config.ts';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  globalSetup: '../support/global-setup.ts',
  outputDir: '../../test-results/wander',
  // Room to shorten a failing path.
  timeout: 900_000,
  use: { ...browserTests.use, screenshot: 'off' },
});
