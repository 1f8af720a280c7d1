// A time zone with daylight saving, so that date tests give the same results on every machine.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  '@noble',
  '@react-native[^/]*',
  '@react-navigation',
  '@scure',
  'p-timeout',
  'react-error-boundary',
  'react-native[^/]*',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.ts'],
  transform: { '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // The first test of a run waits for Babel to transform React Native's lazily required modules.
  testTimeout: 180_000,
};
