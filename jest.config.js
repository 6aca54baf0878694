const { ESM_ONLY_MODULE_PATHS, ESM_ONLY_PACKAGES } = require('./test/support/esm-only-packages');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/support/define-dispose-symbol.js'],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/compare-bytes.ts',
        '<rootDir>/test/support/unref-timers.js',
      ],
      // Each lookup of a global in Jest's sandbox is a native call, which slows hot loops.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String', 'Uint8Array'],
      testMatch: ['<rootDir>/{src,cli,dev,plugins,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
      moduleNameMapper: ESM_ONLY_MODULE_PATHS,
      transform: {
        '/node_modules/.+\\.m?js$': ['@swc/jest', { jsc: { target: 'es2022' }, sourceMaps: false }],
        '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    },
    '<rootDir>/test/android/jest.config.js',
  ],
};
