import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/browserOptions';

const PORT = 8191;

export default defineConfig({
  outputDir: 'build/playwright',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...PHONE_CONTEXT, baseURL: `http://127.0.0.1:${PORT}`, launchOptions: getLaunchOptions() },
  webServer: {
    command: `tsx scripts/export/serveDevBuild.ts ${PORT}`,
    port: PORT,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
