// Checks the generated native projects and the release bundles. It needs no platform SDK.
const { projects } = require('./jest.config');

module.exports = {
  ...projects[0],
  displayName: 'native',
  testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
  testTimeout: 120_000,
  globalSetup: '<rootDir>/tests/native/support/createBuild.ts',
  globalTeardown: '<rootDir>/tests/native/support/deleteBuild.ts',
};
