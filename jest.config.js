// The phone app has a Jest configuration of its own, in mobile/.
const project = (displayName, ...roots) => ({
  displayName,
  roots,
  transform: {},
  testEnvironment: './server/__tests__/support/environment.cjs',
  setupFiles: ['./server/__tests__/support/sharedLibraries.js'],
  testMatch: ['**/*.test.js'],
});

export default {
  // Only a hung test should meet this, however busy the machine is.
  testTimeout: 180000,
  // A failed test can leave a server listening.
  forceExit: true,
  projects: [
    project('server', 'server', 'rules'),
    project('browser', 'e2e'),
    project('native', 'scripts/__tests__'),
  ],
};
