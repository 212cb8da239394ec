const { createPlatformProjects } = require('./src/tests/support/jestProjects');

module.exports = {
  projects: createPlatformProjects({ testMatch: ['<rootDir>/frontend/src/tests/**/*.test.js'] }),
  testTimeout: 60_000,
};
