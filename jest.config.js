// These packages publish untranspiled ES modules or Flow.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'jsbarcode/src',
  'react-redux',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src'],
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'integration',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/integration'],
      testMatch: ['**/*.test.ts'],
      globalSetup: '<rootDir>/test/integration/globalSetup.ts',
      globalTeardown: '<rootDir>/test/integration/globalTeardown.ts',
      transformIgnorePatterns,
    },
  ],
};
