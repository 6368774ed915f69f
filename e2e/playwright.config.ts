import { defineConfig } from '@playwright/test';

import { PHONE_OPTIONS } from '../dev/automation/phone';
import { findChromium } from '../dev/backend/find-chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './support/export-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
