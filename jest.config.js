const expoPreset = require('jest-expo/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] =
  expoPreset.transformIgnorePatterns;

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  // These packages resolve to ES modules, so Babel must transform them too.
  transformIgnorePatterns: [
    untransformedPackages.replace(
      '(?!(',
      '(?!(immer|react-redux|react-error-boundary|@shopify/flash-list|',
    ),
    ...otherIgnorePatterns,
  ],
  // The first render in a file transforms and loads every screen.
  testTimeout: 60_000,
};
