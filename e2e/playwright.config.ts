import { defineConfig } from '@playwright/test';

import { findChromium } from './findChromium';

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'debtor-page', testDir: 'debtor-page' },
    { name: 'preview', testDir: 'preview' },
  ],
});
