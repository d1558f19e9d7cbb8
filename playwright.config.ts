import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { PHONE_SIZE } from './e2e/support/sizes';

export default defineConfig({
  testDir: `${__dirname}/e2e`,
  outputDir: `${__dirname}/test-results`,
  globalSetup: require.resolve('./e2e/support/buildOnce'),
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Each worker has a server of its own, and PostgreSQL allows 100 connections by default.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_SIZE,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
