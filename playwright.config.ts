import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import { loadEnvFile } from './dev/stack/environment';

loadEnvFile();

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'e2e/output/results',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.ts',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
