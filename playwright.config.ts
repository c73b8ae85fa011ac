import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'e2e/app' },
    { name: 'admin', testDir: 'e2e/admin' },
    // A test captures many states, and each takes four screenshots and two axe runs.
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
});
