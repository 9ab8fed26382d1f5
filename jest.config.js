// The phone app has a Jest configuration of its own, in mobile/.
const project = (displayName, ...roots) => ({
  displayName,
  roots,
  transform: {},
  testMatch: ['**/*.test.js'],
});

export default {
  testTimeout: 60000,
  projects: [project('server', 'server', 'rules'), project('browser', 'e2e')],
};
