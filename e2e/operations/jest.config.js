// Checks that kill, starve and install real servers. They are slow, so `npm test` leaves them to CI.
export default {
  transform: {},
  testMatch: ['**/*.check.js'],
  testTimeout: 300000,
  maxWorkers: 1,
  forceExit: true,
};
