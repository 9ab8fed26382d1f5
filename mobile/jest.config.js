module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>', '<rootDir>/../rules'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest/deviceMocks.js'],
  globalSetup: './jest/nativeProps/readTypes.js',
  setupFilesAfterEnv: ['./jest/nativeProps/check.js'],
  moduleNameMapper: { '^rules/(.*)$': '<rootDir>/../rules/$1' },
  transform: { '\\.[cm]?[jt]sx?$': './jest/transformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@noble|@reduxjs|react-redux|immer|uuid|standard-navigation))',
  ],
  // The first screen drawn also waits for Babel to transform React Native.
  testTimeout: 180000,
  // The app leaves timers running, and a failed test can leave its server.
  forceExit: true,
};
