// Packages that ship only ES modules.
const esmOnly = ['jose', 'nanoid', 'fastify-type-provider-zod'];

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,server,src,dev,scripts}/**/__tests__/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 20 } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly.join('|')})/)`],
};

module.exports = {
  projects: [
    node,
    '<rootDir>/src/test-utils/jest.config.js',
    '<rootDir>/src/test-utils/native/{android,ios}.config.js',
  ],
  testTimeout: 180_000,
  collectCoverageFrom: ['{core,server/src,src}/**/*.{ts,tsx}', '!**/{__tests__,test-utils}/**'],
  coverageReporters: ['json'],
  coverageDirectory: 'coverage/jest',
};
