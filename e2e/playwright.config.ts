import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './support/chromium';
import { webDir } from './support/webBuild';

export default defineConfig({
  expect: { timeout: 10_000 },
  forbidOnly: true,
  fullyParallel: true,
  globalSetup: './support/webBuild.ts',
  outputDir: `${webDir}-test-results`,
  reporter: 'list',
  testMatch: '*.spec.ts',
  timeout: 90_000,
  use: {
    actionTimeout: 15_000,
    colorScheme: 'dark',
    launchOptions,
    locale: 'en-GB',
    viewport: PHONE,
  },
  workers: 2,
});
