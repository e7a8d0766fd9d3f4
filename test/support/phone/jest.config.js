const screens = require('../screens/jest.config');

module.exports = {
  ...screens,
  displayName: 'phone',
  testMatch: ['<rootDir>/test/services/device/phone/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: screens.transformIgnorePatterns.map(
    pattern => `${pattern}(?!@bam.tech|@dr.pogodin|nitro-core)`,
  ),
  // The screens' set-up replaces whole libraries. Here only native modules are doubled.
  setupFilesAfterEnv: [],
};
