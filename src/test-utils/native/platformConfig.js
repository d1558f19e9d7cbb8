const app = require('../jest.config');

/** Runs src/native's tests on one platform's files and on the libraries' real JavaScript. */
module.exports = platform => ({
  ...app,
  displayName: platform,
  rootDir: '../../..',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/src/native/__tests__/*.test.tsx'],
  testPathIgnorePatterns: [],
  // The server runs in the same process as the app.
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['react-native', 'node'] },
  setupFilesAfterEnv: [
    ...app.setupFilesAfterEnv,
    '<rootDir>/src/test-utils/native/nativeModules.ts',
  ],
});
