const { createPlatformProjects } = require('./src/tests/support/jestProjects');

module.exports = {
  projects: createPlatformProjects({ testMatch: ['<rootDir>/frontend/src/tests/**/*.test.js'] }),
  testTimeout: 60_000,
  // The timeout of a stalled request and the Admin SDK's connection outlast the last test.
  forceExit: true,
};
