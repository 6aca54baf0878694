module.exports = {
  displayName: 'android',
  preset: 'jest-expo/android',
  rootDir: '../..',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
};
