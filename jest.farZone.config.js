// Runs the date rules again in the zone that is farthest from UTC (+14:00).
const { projects } = require('./jest.config');

process.env.TZ = 'Pacific/Kiritimati';

module.exports = {
  ...projects[0],
  displayName: 'UTC+14',
  testMatch: ['<rootDir>/tests/domain/**/*.test.ts'],
};
