import { defineConfig } from '@playwright/test';
import config from '../playwright.config';

/** The same tests, on a slower build that counts the lines they run. */
export default defineConfig(config, { metadata: { coverage: true } });
