const { watchPlugins: _watchPlugins, ...iosPreset } = require('jest-expo/ios/jest-preset');

module.exports = {
  ...iosPreset,
  roots: ['src', 'test', 'watch'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  // The first screen test in a file also compiles the app.
  testTimeout: 120_000,
};
