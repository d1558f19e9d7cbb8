import { defineConfig } from '@playwright/test';
import config from '../../playwright.config';

export default defineConfig(config, {
  testDir: __dirname,
  testMatch: 'takeScreenshots.ts',
  workers: 1,
  use: { deviceScaleFactor: 1.5 },
});
