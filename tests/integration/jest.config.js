const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'logic'),
  displayName: 'integration',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
  testTimeout: 60_000,
  globalSetup: '<rootDir>/tests/integration/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/integration/globalTeardown.ts',
};
