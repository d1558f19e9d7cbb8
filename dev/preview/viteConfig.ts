import path from 'node:path';
import type { InlineConfig } from 'vite';
import { babelPlugin } from './babelPlugin';

const repo = path.resolve(__dirname, '../..');

// Libraries ship browser versions of their own files as `.web.*`.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export async function viteConfig(
  mode: 'development' | 'production',
  coverage = false,
): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    configFile: false,
    mode,
    root: __dirname,
    publicDir: path.join(repo, 'assets'),
    logLevel: 'warn',
    plugins: [babelPlugin(repo, coverage), react()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [babelPlugin(repo, false)],
      },
    },
    build: {
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
    },
  };
}
