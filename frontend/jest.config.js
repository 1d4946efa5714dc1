const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
  '@noble',
  '@scure',
  '@formatjs',
  '@hookform',
  'fast-check',
  'pure-rand',
  'i18next',
  'react-i18next',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/tests/build/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // The first render of a test file transpiles its screens, which is slow on a cold cache.
  testTimeout: 120_000,
};
