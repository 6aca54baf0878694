const preset = require('jest-expo/android/jest-preset');
const { ESM_ONLY_MODULE_PATHS, ESM_ONLY_PACKAGES } = require('../support/esm-only-packages');

const PLAIN_PACKAGES = [...ESM_ONLY_PACKAGES, 'mediabunny'];
const UNCOMPILED_PACKAGES = [
  ...PLAIN_PACKAGES,
  '@gorhom',
  '@infinitered',
  '@shopify',
  'nativewind',
];
const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  displayName: 'android',
  preset: 'jest-expo/android',
  rootDir: '../..',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: '<rootDir>/test/android/resolver.js',
  moduleNameMapper: {
    ...ESM_ONLY_MODULE_PATHS,
    '\\.css$': '<rootDir>/test/android/style-sheet.js',
    // As in Metro. The worklets of the CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    // Expo's Babel preset leaves `import()` to Metro, and these modules use it.
    '/(cli/adapters/.+|lib/archive/list-entries|lib/documents/run-with-pdf)\\.ts$': '@swc/jest',
    // These need no Babel plugin, and SWC is many times faster.
    [`/node_modules/(${PLAIN_PACKAGES.join('|')})/.+\\.m?js$`]: [
      '@swc/jest',
      { jsc: { target: 'es2022' }, sourceMaps: false },
    ],
  },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/android/load-text-decoder.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/unref-timers.js',
    '<rootDir>/test/android/mock-platform-libraries.ts',
    '<rootDir>/test/android/mock-view-libraries.ts',
  ],
};
