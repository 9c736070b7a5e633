// Times in the tests are written for one zone, whatever the machine's.
process.env.TZ = 'Europe/Madrid';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests', '<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation))',
  ],
};
