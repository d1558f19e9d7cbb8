const reactNative = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

const tests = ['**/__tests__/**', '**/test-utils/**', 'e2e/**'];
const inSrc = (...folders) => folders.map(folder => `./src/${folder}`);
const navigators = { from: './src/navigation', except: ['./params.ts'] };

// Each zone names the folders that `target` must not import.
const zones = [
  { target: './core', from: ['./src', './server', './dev'] },
  { target: './server', from: ['./src', './dev'] },
  { target: ['./src', './App.tsx', './index.js'], from: ['./server', './dev'] },
  { target: ['./src/!(native)/**', './App.tsx'], from: './src/native' },
  { target: './src/screens', ...navigators },
  { target: './src/components', from: inSrc('navigation', 'screens', 'state', 'db') },
  { target: './src/state', from: inSrc('navigation', 'screens', 'components') },
  { target: './src/services', from: inSrc('navigation', 'screens', 'components', 'state') },
  { target: './src/db', from: inSrc('navigation', 'screens', 'components', 'state', 'services') },
];

const notInHermes = 'Hermes lacks this, although a browser has it.';

module.exports = [
  { ignores: ['android', 'ios', '**/build', 'coverage', 'test-results'] },
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    ignores: tests,
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['core/**', 'src/**'],
    ignores: tests,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: notInHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notInHermes },
        { object: 'Object', property: 'groupBy', message: notInHermes },
        { object: 'Intl', property: 'PluralRules', message: notInHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', message: notInHermes },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ is handed the time.',
        },
      ],
    },
  },
];
