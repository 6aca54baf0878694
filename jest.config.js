const { ESM_ONLY_MODULE_PATHS, ESM_ONLY_PACKAGES } = require('./test/support/esm-only-packages');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/support/define-dispose-symbol.js'],
      testMatch: ['<rootDir>/{src,cli,dev,plugins,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
      moduleNameMapper: ESM_ONLY_MODULE_PATHS,
      transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    },
    '<rootDir>/test/android/jest.config.js',
  ],
};
