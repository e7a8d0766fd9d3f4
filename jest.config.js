const { availableParallelism } = require('node:os');

module.exports = {
  // By itself, Jest would use only one of two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/{domain,server,services,simulation,dev,i18n}/**/*.test.ts',
      ],
      testPathIgnorePatterns: ['<rootDir>/test/services/device/phone/'],
    },
    '<rootDir>/test/support/screens/jest.config.js',
    '<rootDir>/test/support/phone/jest.config.js',
    '<rootDir>/test/support/browser/jest.config.js',
  ],
};
