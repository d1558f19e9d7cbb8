// Packages that ship untranspiled code or only ES modules.
const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'nanoid',
  'jose',
  'fastify-type-provider-zod',
];

module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.tsx'],
  testPathIgnorePatterns: ['<rootDir>/src/native/'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test-utils/jest.setup.js'],
};
