import type { FullConfig } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/startPreview';
import { COVERAGE_DIR } from './coverage';

/** Builds the preview for all workers, who learn its place from the environment. */
export default async function buildOnce({ metadata: { coverage } }: FullConfig) {
  if (coverage) await rm(COVERAGE_DIR, { recursive: true, force: true });
  const outDir = await mkdtemp(path.join(tmpdir(), 'topoff-preview-'));
  await buildPreview({ outDir, coverage });
  process.env.PREVIEW_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
