import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';
import type { TestOptions } from './support/fixtures';

export default defineConfig<TestOptions>({
  globalSetup: './support/global-setup.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? '../test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Africa/Johannesburg',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    viewport: { width: 1440, height: 900 },
  },
  projects: [
    { name: 'e2e', testDir: './tests' },
    { name: 'screenshots-en', testDir: './screenshots' },
    {
      name: 'screenshots-zu',
      testDir: './screenshots',
      use: { language: 'zu', phoneViewport: { width: 320, height: 568 }, textScale: 2 },
    },
  ],
});
