import { transformAsync } from '@babel/core';
import path from 'node:path';
import type { Plugin } from 'vite';

const PRODUCT_SOURCE = /^(core|src)\//;
// Gesture Handler's swipeable row has worklets that are left for the app to compile.
const MAY_HOLD_WORKLETS = /^(src|node_modules\/react-native-gesture-handler)\//;
const WORKLET = /react-native-reanimated|'worklet'/;

/** Babel is slow, so it gets only the files with worklets and, when asked, those to count lines in. */
export function babelPlugin(repo: string, coverage: boolean): Plugin {
  return {
    name: 'topoff:babel',
    enforce: 'pre',
    transform: {
      filter: { id: [/\.tsx?$/, /react-native-gesture-handler.*\.js$/] },
      async handler(code, filename) {
        const file = path.relative(repo, filename).replaceAll(path.sep, '/');
        const plugins = [
          ...(coverage && PRODUCT_SOURCE.test(file) ? [['istanbul', { cwd: repo }]] : []),
          ...(MAY_HOLD_WORKLETS.test(file) && WORKLET.test(code)
            ? ['react-native-worklets/plugin']
            : []),
        ];
        if (plugins.length === 0) return null;
        const result = await transformAsync(code, {
          cwd: repo,
          filename,
          plugins,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
