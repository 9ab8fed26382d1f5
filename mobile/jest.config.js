module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>', '<rootDir>/../rules'],
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest/deviceMocks.js'],
  moduleNameMapper: { '^rules/(.*)$': '<rootDir>/../rules/$1' },
  transform: { '\\.[cm]?[jt]sx?$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@noble|@reduxjs|react-redux|immer|uuid|standard-navigation))',
  ],
  testTimeout: 60000,
};
