import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const COVERAGE_DIR = path.resolve(__dirname, '../../coverage/browser');

/** Keeps a counting build's counts, which are lost when the page reloads or closes. */
export async function saveCoverage(page: Page) {
  const counts = await page.evaluate<string | undefined>('JSON.stringify(window.__coverage__)');
  if (!counts) return;
  await mkdir(COVERAGE_DIR, { recursive: true });
  await writeFile(path.join(COVERAGE_DIR, `${randomUUID()}.json`), counts);
}
