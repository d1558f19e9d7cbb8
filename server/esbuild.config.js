const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const { dirname } = require('node:path');
const { buildSync } = require('esbuild');

// Built ahead, since the plan's rules run several times slower under a TypeScript loader.
const { outputFiles } = buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'build',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  alias: { '@topoff/core': '../core' },
  sourcemap: true,
  sourcesContent: false,
  write: false,
});

// Swapped in whole, because another process may be starting from the same files.
for (const { path, contents } of outputFiles) {
  const draft = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(draft, contents);
  renameSync(draft, path);
}
