// Workers inherit this. A test of another zone uses test/support/timeZone.ts.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@op-engineering',
  '@dr\\.pogodin',
  '@?expo',
  'uuid',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/support/sqliteEnvironment.js',
  testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  // The first test of a file also transpiles React Native.
  testTimeout: 120_000,
};
