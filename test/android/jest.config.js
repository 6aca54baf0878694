const preset = require('jest-expo/android/jest-preset');
const { ESM_ONLY_MODULE_PATHS, ESM_ONLY_PACKAGES } = require('../support/esm-only-packages');

const UNCOMPILED_PACKAGES = [
  ...ESM_ONLY_PACKAGES,
  '@gorhom',
  '@infinitered',
  '@shopify',
  'mediabunny',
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
  // Expo's Babel preset leaves `import()` to Metro, and these modules use it.
  transform: {
    '/(cli/adapters/.+|lib/archive/list-entries|lib/documents/run-with-pdf)\\.ts$': '@swc/jest',
    '/pdfjs-dist/.+\\.mjs$': ['@swc/jest', { jsc: { target: 'es2022' } }],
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
    '<rootDir>/test/android/unref-timers.js',
    '<rootDir>/test/android/mock-platform-libraries.ts',
    '<rootDir>/test/android/mock-view-libraries.ts',
  ],
};
